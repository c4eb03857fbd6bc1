export * from './arrowValue';
export * from './grouping';
export * from './point';
export * from './roundFormats';
export * from './roundProgress';
export * from './roundTally';
export * from './scorecard';
export * from './scoringSystems';
