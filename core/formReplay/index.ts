export * from './checkpoints';
export * from './overlays';
export * from './pose';
export * from './timeline';
export * from './viewport';
