import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns';
import { omit } from 'es-toolkit';
import { toCalendarDate } from '../../../core/calendarDate';
import { PROGRAMME_STAGES } from '../../../core/mental/programme';
import {
  GARAGE_SETTINGS_ID,
  getTuningLogId,
} from '../../../core/protocol/entities/garage';
import { getGoalId } from '../../../core/protocol/entities/dashboard';
import { ENTITY_NAMES } from '../../../core/protocol/entities/registry';
import { DEMO_ARCHERS } from '../../../dev/demo/demoArchers';
import { saveRounds } from '../../../dev/demo/saveRounds';
import { simulateHistory } from '../../../dev/demo/seedDemoAccounts';
import { createPlan } from '../../plans/planner';
import { getEntityStorage } from '../../sync/entities';
import { isLiveRecordOf } from '../../sync/liveRecords';
import { upsertRecord } from '../../sync/recordOperations';
import { writeRecords } from '../../sync/writeRecords';
import { VERSION_ONE_RECORDS } from './versionOneExport';

export const FORMULA_NAME = '=SUM(1,2); "Ünï"';

/** The server's own state, which an import does not read from a file. */
const BOOKKEEPING_FIELDS = ['ownerId', 'version', 'isOutdated'];

export function listRecords({ dependencies }, { accountId }, entity) {
  const { table } = getEntityStorage(entity);
  return dependencies.database
    .select()
    .from(table)
    .where(isLiveRecordOf(table, accountId));
}

/** Every record, with each id replaced by the content of the record that it names. */
export async function describeRecords(backend, account) {
  const descriptionsById = new Map();
  const descriptions = {};
  for (const entity of ENTITY_NAMES.filter(name => name !== 'profile')) {
    const texts = (await listRecords(backend, account, entity)).map(row => {
      const text = JSON.stringify(
        omit(row, BOOKKEEPING_FIELDS),
        (key, value) =>
          key === 'id' ? undefined : (descriptionsById.get(value) ?? value),
      );
      descriptionsById.set(row.id, text);
      return text;
    });
    descriptions[entity] = texts.sort();
  }
  return descriptions;
}

/** A premium account with at least one record of every entity. */
export async function createFullAccount(backend, history = { roundCount: 22 }) {
  const account = await backend.createAccount({
    isPremium: true,
    name: `Archer ${randomUUID()}`,
  });
  const { accountId } = account;
  const { database, getNow } = backend.dependencies;
  const setupId = randomUUID();
  const rounds = simulateHistory(
    { ...DEMO_ARCHERS[0], ...history },
    getNow(),
    setupId,
  );
  rounds[0].fields.name = FORMULA_NAME;
  rounds[1].ends.pop();
  await saveRounds(database, accountId, rounds);

  await writeRecords(database, accountId, async writer => {
    const copyRecord = (entity, changes, id = randomUUID()) =>
      upsertRecord(writer, entity, id, {
        ...omit(VERSION_ONE_RECORDS[entity] ?? {}, ['id']),
        ...changes,
      });
    await copyRecord('bowSetup', { name: '+Blue bow' }, setupId);
    await copyRecord(
      'garageSettings',
      { defaultSetupId: setupId },
      GARAGE_SETTINGS_ID,
    );
    await copyRecord('sightMark', { setupId });
    await copyRecord(
      'tuningLog',
      { setupId },
      getTuningLogId({ ...VERSION_ONE_RECORDS.tuningLog, setupId }),
    );
    await copyRecord('journalEntry', {
      roundId: rounds[0].id,
      revisionId: randomUUID(),
    });
    await copyRecord('routine', {});
    await copyRecord(
      'goal',
      { formatKey: '18/40', score: 550 },
      getGoalId('18/40'),
    );
    await copyRecord('arrowLog', { date: '2026-03-14', arrowCount: 60 });
    await copyRecord('programmeSession', {
      stage: PROGRAMME_STAGES[0],
      wasControlled: true,
      loggedAt: getNow().toISOString(),
    });
  });
  await createPlan(backend.dependencies, accountId, {
    bowType: 'recurve',
    level: 'club',
    weekdays: [2, 6],
    initialWeeklyArrowCount: 180,
    eventDate: toCalendarDate(addDays(getNow(), 40)),
    utcOffsetMin: 0,
  });
  return account;
}
