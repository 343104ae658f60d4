export * from './foodItems';
export * from './nutrientTotals';
