export * from './planReminders';
export * from './tabletTiming';
