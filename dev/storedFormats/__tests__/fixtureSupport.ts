import { sortBy } from 'es-toolkit';
import {
  ENTITY_NAMES,
  getEntityDefinition,
} from '../../../core/protocol/entities/registry';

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
