export const profile = {
  title: 'Profile',
  editTitle: 'Your details',
  fields: {
    name: 'Name',
    bowType: 'Bow type',
    bowTypeHint:
      'A compound has wheels. A barebow is a recurve without a sight.',
    level: 'Level',
    handedness: 'Handedness',
    handednessHint: 'The hand that draws the string.',
  },
  sections: { data: 'Your data', account: 'Account', about: 'About' },
  units: 'Units',
  unitSystems: { metric: 'Metric', imperial: 'Imperial' },
  unitHints: {
    metric: 'Metres, cm and m/s. Yard rounds stay in yards.',
    imperial: 'Yards, inches and mph. Metric rounds stay metric.',
  },
  theme: 'Theme',
  themes: { dark: 'Dark', light: 'Sunlight', system: 'Match phone' },
  sound: 'Timer buzzers',
  haptics: 'Haptics',
  devices: {
    title: 'Signed-in devices',
    unnamed: 'Unnamed device',
    thisPhone: 'This phone',
    lastUsed: 'Last used {{date}}',
    signedIn: 'Signed in {{date}}',
    hint: 'Sign out any device that you have lost or do not recognise.',
    signOutTitle: 'Sign out {{name}}?',
    signOutMessage:
      'It loses access to your account straight away. Anything that it has not synced stays on it until you sign in there again.',
  },
  licences: {
    title: 'Licences',
    introduction: 'Nockline is built with this open-source software.',
  },
  deletion: {
    title: 'Delete account',
    warning:
      'This cannot be undone. You can start again with the same email, but with an empty account.',
    subscription:
      'Your subscription is not cancelled by this. Cancel it in your app store.',
    consequences: {
      records: {
        title: 'Everything is deleted',
        detail:
          'Rounds, equipment, journal, plans, videos, reports and messages.',
      },
      people: {
        title: 'Matches and links end',
        detail:
          'Coaches, students and friends lose your chats. Opponents keep their matches, against “Deleted archer”.',
      },
      phones: {
        title: 'Your phones are cleared',
        detail:
          'This one now, and other signed-in phones when they next connect.',
      },
    },
    exportFirst: 'Export my data first',
    action: 'Delete my account',
    confirmTitle: 'Delete your account for good?',
    confirmMessage:
      'Everything in {{email}} will be gone, and nobody can bring it back.',
    confirm: 'Delete everything',
    cancel: 'Keep my account',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of this phone?',
    message: 'Everything is saved to your account.',
    unsyncedMessage:
      'Some changes have not reached your account yet. They stay on this phone and will be sent when you sign in here again.',
  },
};
