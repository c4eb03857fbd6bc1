import { breathing } from './mental/breathing';
import { chat, help } from './mental/chat';
import { journal, journalDraft, moodChart } from './mental/journal';
import { programme } from './mental/programme';
import { rehearsal, routines } from './mental/routines';

export const mental = {
  sectionTitle: 'Mental',
  deleteMessage: 'This cannot be undone.',
  breathing,
  chat,
  help,
  journal,
  journalDraft,
  moodChart,
  programme,
  rehearsal,
  routines,
};

export const mentalErrors = {
  choice_expired: 'This conversation has moved on. Choose again.',
  conversation_full: 'This conversation is full. Start a new one to go on.',
};

export const mentalSyncSubjects = {
  journalEntry: 'a journal entry',
  routine: 'a routine',
  programmeSession: 'a target panic session',
};
