export * from './externalDose';
export * from './surfaceSnapshot';
