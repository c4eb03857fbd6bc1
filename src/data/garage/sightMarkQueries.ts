import { sortBy } from 'es-toolkit';
import type { SightMark } from '../../../core/protocol/entities/garage';
import type { LocalQuery } from '../useLocalQuery';

/** A setup's marks, oldest first, in the same order on every phone. Empty if `setupId` is null. */
export function createSightMarksQuery(
  setupId: string | null,
): LocalQuery<SightMark[]> {
  return {
    key: ['sightMarks', setupId],
    entities: ['sightMark'],
    async readData(records) {
      const marks = await records.listRecords('sightMark');
      return sortBy(
        marks.filter(mark => mark.setupId === setupId),
        ['createdAt', 'id'],
      );
    },
  };
}
