export * from './planTag';
export * from './cyclePhase';
