export const mentalErrorStatuses = {
  choice_expired: 409,
  conversation_full: 409,
} as const;
