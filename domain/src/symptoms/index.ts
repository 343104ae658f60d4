export * from './symptomNames';
