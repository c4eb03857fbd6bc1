export const journal = {
  title: 'Journal',
  summary: 'Private notes, with mood beside scores',
  new: 'New entry',
  entry: 'Journal entry',
  search: 'Search',
  searchPlaceholder: 'A word or a tag',
  emptyTitle: 'No entries yet',
  emptyMessage:
    'A line or two after each session shows you what your good days have in common. Your coach never sees it.',
  noMatchTitle: 'No entries match',
  noMatchMessage: 'Try fewer words, or a tag.',
  mood: 'How do you feel?',
  moods: {
    mood1: 'Awful',
    mood2: 'Low',
    mood3: 'Okay',
    mood4: 'Good',
    mood5: 'Great',
  },
  text: 'Notes',
  textPlaceholder: 'What went well? What will you try next?',
  privacy: 'Never shared with a coach or a friend.',
  tags: 'Tags',
  tagsPlaceholder: 'Separate tags with commas',
  commonTags: ['practice', 'competition', 'nerves', 'focus', 'form', 'tired'],
  tooManyTags: 'Use at most {{max}} tags.',
  date: 'Date',
  round: 'Round',
  noRound: 'None',
  openRound: 'Open this round',
  delete: 'Delete entry',
  deleteTitle: 'Delete this entry?',
  conflictLabel: 'Edited on two phones. Both texts are kept.',
  conflictMessage:
    'This entry was edited on two phones, so both texts are in your journal. Delete the one that you do not need.',
};

export const journalDraft = {
  title: 'Unsaved draft',
  discard: 'Delete draft',
  deleteTitle: 'Delete this draft?',
};

export const moodChart = {
  title: 'Mood and scores',
  mood: 'Mood, from 1 (awful) to 5 (great)',
  scores: 'Points per arrow, against your usual',
  needsRounds:
    'After three rounds in a good mood and three in a low one, you will see how they compare.',
  higher:
    'In a good mood you averaged {{points}} more per arrow than in a low one. Over a few rounds, that may be chance.',
  lower:
    'In a good mood you averaged {{points}} less per arrow than in a low one. Over a few rounds, that may be chance.',
};
