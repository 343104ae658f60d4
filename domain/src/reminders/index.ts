export * from './planReminders';
export * from './tabletTiming';
export { createDoseReminderText } from './reminderText';
