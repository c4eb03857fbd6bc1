import {
  GARAGE_SETTINGS_ID,
  type garageEntities,
} from '../../../core/protocol/entities/garage';
import { ServiceError } from '../../../core/protocol/errors';
import {
  bowSetups,
  garageSettings,
  sightMarks,
  tuningLogs,
} from '../../db/schema/garage';
import type { EntityStorages } from '../entityStorage';

export const garageStorages: EntityStorages<keyof typeof garageEntities> = {
  bowSetup: { table: bowSetups },
  garageSettings: {
    table: garageSettings,
    async resolveUpsert({ merged }) {
      if (merged.id !== GARAGE_SETTINGS_ID) {
        throw new ServiceError(
          'forbidden',
          `recordId must be ${GARAGE_SETTINGS_ID}`,
        );
      }
      return merged;
    },
  },
  sightMark: { table: sightMarks },
  tuningLog: { table: tuningLogs },
};
