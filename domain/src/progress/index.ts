export * from './doseSteps';
export * from './measurementUnits';
export * from './monthlyReport';
export * from './reportMonths';
export * from './series';
export * from './timeline';
export * from './weightSummary';
