import { sortBy } from 'es-toolkit';
import type { WindFace } from '../../../core/equipment';
import type { Stage } from '../../../core/protocol/entities/round';
import { buildScorecard } from '../../../core/scoring';
import { latestRoundsQuery } from '../rounds/roundQueries';
import type { LocalQuery } from '../useLocalQuery';

export interface WindStage extends WindFace, Pick<Stage, 'distanceUnit'> {
  distanceM: number;
}

/**
 * The stage being shot in an outdoor round in progress, or else the first stage of the
 * latest outdoor round. Stages without a distance or a face size are skipped.
 */
export const windStageQuery: LocalQuery<WindStage | null> = {
  key: ['windStage'],
  entities: ['round'],
  async readData(records) {
    const rounds = await latestRoundsQuery.readData(records);
    for (const round of sortBy(rounds, [({ status }) => status === 'closed'])) {
      if (round.isIndoor) continue;
      const ends =
        round.status === 'inProgress'
          ? await records.listRecords('end', round.id)
          : [];
      const { nextRow, rows } = buildScorecard(round.stages, ends);
      const stage = (nextRow ?? rows.at(-1))?.stage;
      if (stage?.distanceM && stage.faceDiameterCm) {
        return {
          ...stage,
          distanceM: stage.distanceM,
          faceDiameterCm: stage.faceDiameterCm,
        };
      }
    }
    return null;
  },
};
