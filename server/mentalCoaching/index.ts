export type { Classification } from './classifier/scorer';
export { createTopicClassifier } from './classifier/topicClassifier';
