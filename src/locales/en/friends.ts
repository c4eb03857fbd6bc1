export const friends = {
  title: 'Friends',
  sections: { feed: 'Feed', list: 'Your friends' },
  invite: 'Invite a friend',
  challenge: 'Challenge to a duel',
  sendChallenge: 'Send challenge',
  empty: {
    title: 'Shoot with your friends',
    message:
      'Swap a code to share rounds, chat and duel. Nothing is shared until you send it, and strangers cannot find you.',
  },
  emptyFeed: {
    title: 'No shared rounds yet',
    message:
      'Rounds that friends send you appear here. To share one of yours, open it and tap Share.',
  },
};
