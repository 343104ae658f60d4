export * from './audio';
export * from './protocol';
export * from './timedWords';
