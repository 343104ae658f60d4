/** The mark in a 100 by 100 box. `WaveMark` and scripts/buildIcons.ts both draw it. */
export const WAVE_MARK = {
  skyColors: { start: '#FFE0C2', end: '#FF9F80' },
  sun: { cx: 62, cy: 39, r: 15, fill: '#FFF3EB' },
  waves: [
    { d: 'M0 55C12 47 24 47 38 53S68 63 82 57S96 50 100 50V100H0Z', fill: '#5FD0DC' },
    { d: 'M0 70C14 76 30 74 46 67S78 56 100 66V100H0Z', fill: '#1797A8' },
    { d: 'M0 80C16 72 32 73 50 80S82 88 100 82V100H0Z', fill: '#0A7280' },
  ],
} as const;
