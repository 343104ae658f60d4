export * from './foodFilter';
export * from './foodOptions';
export { normalizeFoodName } from './foodTerms';
export * from './uncertainTerms';
