import type { mentalEntities } from '../../../core/protocol/entities/mental';
import { programmeSessions, routines } from '../../db/schema/mental';
import type { EntityStorages } from '../entityStorage';
import { journalEntryStorage } from './journalEntry';

export const mentalStorages: EntityStorages<keyof typeof mentalEntities> = {
  journalEntry: journalEntryStorage,
  routine: { table: routines },
  programmeSession: { table: programmeSessions },
};
