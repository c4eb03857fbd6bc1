import { memoize, pick } from 'es-toolkit';
import { ServiceError } from '../errors';
import type { Fields } from './defineEntity';
import {
  getEntityDefinition,
  type EntityName,
  type SyncedRecord,
} from './registry';

const getPatchSchema = memoize((entity: EntityName) =>
  getEntityDefinition(entity).clientFields.partial(),
);

function listClientFieldNames(entity: EntityName): string[] {
  return Object.keys(getEntityDefinition(entity).clientFields.shape);
}

export function pickClientFields(entity: EntityName, record: Fields): Fields {
  return pick(record, listClientFieldNames(entity));
}

/** Validates a subset of the client fields. Throws `invalid_fields`. */
export function parsePatch(entity: EntityName, fields: unknown): Fields {
  const result = getPatchSchema(entity).safeParse(fields);
  if (result.success) return result.data;
  const causes = result.error.issues.map(
    issue => `${[entity, ...issue.path].join('.')}: ${issue.code}`,
  );
  throw new ServiceError('invalid_fields', causes.join('; '));
}

/** Whether `patch` holds every client field, and so can create or restore a record. */
export function isCompletePatch(entity: EntityName, patch: Fields): boolean {
  return listClientFieldNames(entity).every(name => name in patch);
}

/**
 * The record after an upsert; the phone and the server both use this merge.
 * Returns null if there is no `current` record and `patch` is incomplete.
 */
export function applyPatch(
  entity: EntityName,
  id: string,
  current: SyncedRecord | null,
  patch: Fields,
): SyncedRecord | null {
  if (!current && !isCompletePatch(entity, patch)) return null;
  const { serverFields, mergeFields } = getEntityDefinition(entity);
  const base = current ?? { id, version: 0, ...serverFields, ...patch };
  return { ...base, ...(mergeFields ? mergeFields(base, patch) : patch) };
}
