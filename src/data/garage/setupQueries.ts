import type { BowSetup } from '../../../core/protocol/entities/garage';
import type { LocalQuery } from '../useLocalQuery';

export const setupListQuery: LocalQuery<BowSetup[]> = {
  key: ['setups'],
  entities: ['bowSetup'],
  async readData(records) {
    const setups = await records.listRecords('bowSetup');
    return setups.sort((a, b) => a.name.localeCompare(b.name));
  },
};

/** The setup that a new round starts with. */
export const defaultSetupQuery: LocalQuery<BowSetup | null> = {
  key: ['defaultSetup'],
  entities: ['bowSetup'],
  readData: async records =>
    (await setupListQuery.readData(records))[0] ?? null,
};
