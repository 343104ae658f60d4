export * from './formatNumber';
export * from './parseNumber';
export * from './parseQuantity';
export * from './ranges';
export * from './units';
