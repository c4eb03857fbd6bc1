import { ServiceError } from '../../../core/protocol/errors';
import { profiles } from '../../db/schema/profiles';
import type { EntityStorage } from '../entityStorage';

export const profileStorage: EntityStorage<'profile'> = {
  table: profiles,
  async resolveUpsert({ merged }, writer) {
    if (merged.id !== writer.accountId) {
      throw new ServiceError('forbidden', 'recordId must be the account id');
    }
    return merged;
  },
};
