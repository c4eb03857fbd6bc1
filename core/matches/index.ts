export * from './aiOpponent';
export * from './matchFormats';
export * from './matchState';
export * from './rating';
export * from './requiredTotal';
export * from './shootOff';
export * from './sides';
export * from './turns';
