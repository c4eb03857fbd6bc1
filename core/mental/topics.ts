export const TOPICS = [
  'earlyRelease',
  'freezing',
  'competitionNerves',
  'choking',
  'focus',
  'mistakeRecovery',
  'confidence',
  'motivation',
  'routine',
  'breathing',
  'pain',
  'offTopic',
] as const;

export type Topic = (typeof TOPICS)[number];
