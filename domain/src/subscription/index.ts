export * from './premium';
