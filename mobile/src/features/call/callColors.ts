/** The call screen is dark in both colour schemes. */
export const CALL_COLORS = {
  gradient: ['#0A5560', '#06323A', '#051C21'],
  upcomingWord: '#8FB3B9',
  outerRing: 'rgba(255, 255, 255, 0.06)',
  innerRing: 'rgba(255, 255, 255, 0.12)',
  hangUp: '#D3372F',
} as const;
