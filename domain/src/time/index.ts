export * from './localDate';
export * from './timeZone';
