export * from './doseSummary';
export * from './doseTiming';
export * from './earlierDoses';
export * from './medicines';
export * from './schedule';
export * from './scheduleMatch';
export * from './sites';
export * from './titrationTimeline';
