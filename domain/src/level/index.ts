export { getTimeToPeakHours } from './absorption';
export { findLastIndexAtMost } from './levelCurve';
export * from './levelInsights';
export * from './levelModel';
export * from './levelSamples';
export { PROJECTION_DAY_COUNT } from './projectedDoses';
export * from './rawLevel';
