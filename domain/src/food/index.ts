export * from './foodOptions';
