export * from './symptomCounts';
export * from './symptomFindings';
export * from './symptomNames';
export * from './symptomPattern';
export * from './urgentSymptoms';
