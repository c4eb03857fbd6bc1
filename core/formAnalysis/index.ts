export * from './clip';
export * from './geometry';
export * from './keypoints';
export * from './result';
