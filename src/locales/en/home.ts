export const home = {
  title: 'Home',
  empty: {
    title: 'Welcome, {{name}}',
    message: 'Tap each arrow on the face or use the keypad. No signal needed.',
  },
  inProgress: 'Round in progress',
  continueRound: 'Continue round',
};
