export const profile = {
  title: 'Profile',
  editTitle: 'Your details',
  fields: {
    name: 'Name',
    bowType: 'Bow type',
    level: 'Level',
    handedness: 'Handedness',
    handednessHint: 'The hand that draws the string.',
  },
  theme: 'Theme',
  themes: { dark: 'Dark', light: 'Sunlight', system: 'Match phone' },
  sound: 'Timer buzzers',
  haptics: 'Haptics',
  signOut: {
    action: 'Sign out',
    title: 'Sign out of this phone?',
    message: 'Everything is saved to your account.',
    unsyncedMessage:
      'Some changes have not reached your account yet. They stay on this phone and will be sent when you sign in here again.',
  },
};
