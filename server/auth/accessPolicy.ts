import { ServiceError } from '../../core/protocol/errors';
import type { Queryable } from '../db/database';

/**
 * The one decision on who may read an archer's rounds, reports and videos. It throws
 * `not_found`, so that a refusal does not reveal that a record exists.
 */
export async function assertCanReadArcher(
  _database: Queryable,
  readerId: string,
  archerId: string,
): Promise<void> {
  if (readerId !== archerId)
    throw new ServiceError('not_found', 'No such record');
}
