export const matches = {};

export const matchesErrors = {
  room_not_found: 'No room has that code. Check it with your friend.',
  room_full: 'That room already has two archers. Ask for a new code.',
  room_finished: 'That duel is over. Ask for a new code.',
  match_not_live: 'This match is not in play, so the arrows were not sent.',
};
