import { randomUUID } from 'node:crypto';
import { QueryClient } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import {
  ENTITY_NAMES,
  getEntityDefinition,
} from '../../../core/protocol/entities/registry';
import { DraftStore } from '../../../src/data/drafts/draftStore';
import { getOpenAssignmentsOptions } from '../../../src/data/links/assignmentStorage';
import {
  DEFAULT_STORED_SETTINGS,
  readStoredSettings,
} from '../../../src/data/storedSettings';
import { requestExportPath } from '../../testing/importRequests';

/** The server's time when fixtures are written and opened, so that their premium never expires. */
export const getFixtureTime = () => new Date('2026-06-15T12:00:00Z');

/** Every record that `reader` holds, by entity and sorted by id. */
export async function listAllRecords(reader) {
  const recordsByEntity = {};
  for (const entity of ENTITY_NAMES) {
    const { partitioning } = getEntityDefinition(entity);
    let partitions = [null];
    if (partitioning?.by === 'month')
      partitions = await reader.listMonths(entity);
    if (partitioning?.by === 'parent')
      partitions = Object.values(recordsByEntity).flatMap(records =>
        records.map(record => record.id),
      );
    const records = await Promise.all(
      partitions.map(partition => reader.listRecords(entity, partition)),
    );
    recordsByEntity[entity] = sortBy(records.flat(), ['id']);
  }
  return recordsByEntity;
}

/** The drafts, settings and assigned drills, as the app reads them. */
export async function readLocalValues(storage) {
  const settings = {};
  for (const key of Object.keys(DEFAULT_STORED_SETTINGS))
    settings[key] = await readStoredSettings(storage, key);
  const drafts = (await DraftStore.openStore(storage)).state.getState();
  const assignments = await new QueryClient().fetchQuery(
    getOpenAssignmentsOptions(storage),
  );
  return { drafts, settings, assignments };
}

/** Rejects unless the response has status 200. */
export async function requestBody(client, route, payload = undefined) {
  const { status, body } = await client.sendRequest(route, payload);
  if (status !== 200)
    throw new Error(`${route} has status ${status}: ${body.message}`);
  return body;
}

export function sendMentalMessage(account, conversationId, text, isChoice) {
  return requestBody(
    account,
    `POST /mental-conversations/${conversationId}/messages`,
    { messageId: randomUUID(), text, isChoice, today: '2026-06-15' },
  );
}

export async function downloadExport({ app }, account) {
  return (await app.inject(await requestExportPath(account))).rawPayload;
}
