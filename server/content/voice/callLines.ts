/** What Nora says about the call itself. These lines are not stored in the thread. */
export const CALL_LINES = {
  repeatRequest: 'Sorry, I didn’t catch that. Could you say that again?',
  checkIn: 'Are you still there? Take your time, I’m listening.',
  noRecognition: 'I can’t understand speech on this call. Please tap a question, or type one.',
} as const;

export type CallLineId = keyof typeof CALL_LINES;
