export const matchesErrorStatuses = {
  room_not_found: 404,
  room_full: 409,
  room_finished: 409,
  match_not_live: 409,
  rematch_declined: 409,
} as const;
