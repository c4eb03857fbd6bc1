export const chat = {
  title: 'AI tools chat',
  summary: 'Target panic, nerves, focus and pressure',
  new: 'New conversation',
  unlock: 'Unlock with Premium',
  emptyTitle: 'What is on your mind?',
  emptyMessage:
    'An automated guide asks a few questions and suggests one thing to do. Your coach never sees these conversations.',
  placeholder: 'Write in your own words',
  delete: 'Delete conversation',
  deleteTitle: 'Delete this conversation?',
  chooseRoutine: 'Add it to which routine?',
  authors: { archer: 'You', guide: 'Automated guide' },
  actions: {
    startBreathing: 'Start the breathing drill',
    addRoutineStep: 'Add it to my routine',
    openDrill: 'Open the drill',
    writeJournalEntry: 'Write it in my journal',
    openProgramme: 'Open the programme',
    openHelp: 'Find someone to talk to',
  },
  topics: {
    earlyRelease: 'Early release',
    freezing: 'Freezing',
    competitionNerves: 'Nerves',
    choking: 'Pressure',
    focus: 'Focus',
    mistakeRecovery: 'After a bad arrow',
    confidence: 'Confidence',
    motivation: 'Motivation',
    routine: 'Routine',
    breathing: 'Breathing',
    pain: 'Pain',
    offTopic: 'Check-in',
  },
};

export const help = {
  title: 'Get help now',
  introduction:
    'If you are struggling, or thinking about hurting yourself, you do not have to face it alone. Someone will listen, at any hour.',
  emergency:
    'If you or someone else is in danger, call your emergency number now, such as 112, 911, 999 or 000.',
  lines: {
    northAmerica: { title: 'Call 988', subtitle: 'United States and Canada' },
    ukAndIreland: {
      title: 'Call 116 123',
      subtitle: 'Samaritans, UK and Ireland',
    },
    australia: { title: 'Call 13 11 14', subtitle: 'Lifeline, Australia' },
    elsewhere: { title: 'Other countries', subtitle: 'findahelpline.com' },
  },
};
