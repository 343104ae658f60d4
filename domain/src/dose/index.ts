export * from './doseSummary';
export * from './medicines';
export * from './schedule';
export * from './scheduleMatch';
export * from './sites';
