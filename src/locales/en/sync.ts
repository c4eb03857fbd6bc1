import type { EntityName } from '../../../core/protocol/entities/registry';
import { dashboardSyncSubjects } from './dashboard';
import { garageSyncSubjects } from './garage';
import { mentalSyncSubjects } from './mental';
import { trainingSyncSubjects } from './training';

export const sync = {
  title: 'Sync',
  statuses: {
    saved: 'Everything is saved to your account',
    saving: 'Saving to your account',
    downloading: 'Downloading your history',
    downloadPaused: 'Part of your history is still to download',
    waitingForConnection: 'Saved on this phone, waiting for a signal',
    retrying: 'Saved on this phone, not yet to your account',
    repairing: 'Some records need repair',
    dataLoss: 'Something saved on this phone was damaged',
    rejected: 'A change could not be saved to your account',
  },
  details: {
    saved: 'Sign in on any phone to find it there.',
    saving: 'This only takes a moment.',
    downloading: 'You can keep using the app meanwhile.',
    downloadPaused:
      'It is safe in your account. The download carries on by itself as soon as it can.',
    waitingForConnection:
      'Keep shooting. Nockline syncs by itself when you are back online.',
    retrying: 'Nothing is lost. Nockline keeps trying by itself.',
    repairing:
      'Their copy on this phone was damaged. They are safe in your account, and download again by themselves.',
    dataLoss:
      'It had not reached your account, so an arrow, a round, a note or a clip may be missing. Check what you added last.',
    rejected: 'See why below. Your other changes are not affected.',
  },
  pendingCount_one: '{{count}} change waiting',
  pendingCount_other: '{{count, number}} changes waiting',
  downloadedCount_one: '{{count}} round so far',
  downloadedCount_other: '{{count, number}} rounds so far',
  syncNow: 'Sync now',
  acknowledgeDataLoss: 'Got it',
  rejectedEdit: 'A change to {{subject}}',
  rejectedDelete: 'Deleting {{subject}}',
  subjects: {
    profile: 'your profile',
    round: 'a round',
    end: 'an end',
    ...dashboardSyncSubjects,
    ...garageSyncSubjects,
    ...mentalSyncSubjects,
    ...trainingSyncSubjects,
  } satisfies Record<EntityName, string>,
  discard: {
    action: 'Discard this change',
    title: 'Discard this change?',
    message: 'This phone goes back to what your account holds.',
    confirm: 'Discard',
  },
};
