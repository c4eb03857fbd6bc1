import {
  GARAGE_SETTINGS_ID,
  type BowSetup,
} from '../../../core/protocol/entities/garage';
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
  entities: ['bowSetup', 'garageSettings'],
  async readData(records) {
    const settings = await records.getRecord(
      'garageSettings',
      GARAGE_SETTINGS_ID,
    );
    return settings?.defaultSetupId
      ? records.getRecord('bowSetup', settings.defaultSetupId)
      : null;
  },
};

export interface Garage {
  /** The default setup first, then by name. */
  setups: BowSetup[];
  defaultSetupId: string | null;
}

export const garageQuery: LocalQuery<Garage> = {
  key: ['garage'],
  entities: defaultSetupQuery.entities,
  async readData(records) {
    const [setups, defaultSetup] = await Promise.all([
      setupListQuery.readData(records),
      defaultSetupQuery.readData(records),
    ]);
    if (!defaultSetup) return { setups, defaultSetupId: null };
    return {
      setups: [
        defaultSetup,
        ...setups.filter(setup => setup.id !== defaultSetup.id),
      ],
      defaultSetupId: defaultSetup.id,
    };
  },
};

/** Sums over every round shot with a setup, unfinished ones included. */
interface SetupUsage {
  arrowCount: number;
  total: number;
}

/** By setup id. A setup without rounds has no entry. */
export const setupUsageQuery: LocalQuery<Record<string, SetupUsage>> = {
  key: ['setupUsage'],
  entities: ['round'],
  async readData(reader) {
    const rounds = await reader.listRecordsSince('round');
    const usages: Record<string, SetupUsage> = {};
    for (const { setupId, arrowCount, total } of rounds) {
      if (setupId === null) continue;
      const usage = (usages[setupId] ??= { arrowCount: 0, total: 0 });
      usage.arrowCount += arrowCount;
      usage.total += total;
    }
    return usages;
  },
};
