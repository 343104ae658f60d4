export * from './premium';
export * from './purchases';
