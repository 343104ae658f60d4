export * from './nutrientTotals';
