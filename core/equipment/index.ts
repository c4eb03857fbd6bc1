export * from './frontOfCenter';
export * from './markDisagreement';
export type { MarkPoint } from './markFit';
export * from './sightCard';
export * from './sightCurve';
export * from './spineChart';
export * from './spineRange';
export * from './tuningDiagnosis';
export * from './windDrift';
