import { groupBy, sumBy, uniq } from 'es-toolkit';
import { mergeEndFields } from '../../../core/protocol/entities/end';
import { roundDeleteFieldsSchema } from '../../../core/protocol/entities/round';
import { ServiceError } from '../../../core/protocol/errors';
import { tallyRound } from '../../../core/scoring';
import { ends, rounds } from '../../db/schema/rounds';
import type { EntityStorage } from '../entityStorage';
import type { RecordWriter } from '../recordWriter';

/** Recomputes the tally of each touched round. An end is deleted and restored with its round. */
async function updateTouchedRounds(writer: RecordWriter): Promise<void> {
  const roundIds = uniq([
    ...writer.listChangedRows('round').map(round => round.id),
    ...writer.listChangedRows('end').map(end => end.roundId),
  ]);
  await writer.preloadRows('round', roundIds);
  const endsByRoundId = groupBy(
    await writer.listRows('end', 'roundId', roundIds),
    end => end.roundId,
  );
  const changedEnds = new Set(writer.listChangedRows('end'));

  for (const roundId of roundIds) {
    const round = await writer.getRow('round', roundId);
    if (!round) continue;
    const roundEnds = endsByRoundId[roundId] ?? [];
    // Rows are versioned in staging order, so a pull delivers each round just after its ends.
    for (const end of roundEnds) {
      const isDeleted = round.isDeleted || end.arrows.length === 0;
      if (isDeleted !== end.isDeleted || changedEnds.has(end)) {
        writer.putRow('end', { ...end, isDeleted });
      }
    }
    const scoredEnds = roundEnds.filter(end => end.arrows.length > 0);
    writer.putRow('round', {
      ...round,
      ...tallyRound(round.stages, scoredEnds),
    });
  }
}

export const roundStorage: EntityStorage<'round'> = {
  table: rounds,
  async validateDelete(round, fields, writer) {
    const { data } = roundDeleteFieldsSchema.safeParse(fields);
    if (!data) {
      throw new ServiceError('invalid_fields', 'expectedArrowCount is invalid');
    }
    const roundEnds = await writer.listRows('end', 'roundId', [round.id]);
    const arrowCount = sumBy(roundEnds, end => end.arrows.length);
    if (arrowCount > data.expectedArrowCount) {
      throw new ServiceError(
        'round_has_more_arrows',
        `arrowCount ${arrowCount} exceeds expectedArrowCount ${data.expectedArrowCount}`,
      );
    }
  },
  updateDerivedRows: updateTouchedRounds,
};

export const endStorage: EntityStorage<'end'> = {
  table: ends,
  async resolveUpsert({ current, merged }, writer) {
    if (current && current.roundId !== merged.roundId) {
      throw new ServiceError('invalid_fields', 'end.roundId is immutable');
    }
    const knownArrowIds = new Set(current?.arrows.map(arrow => arrow.id));
    if (merged.arrows.some(arrow => !knownArrowIds.has(arrow.id))) {
      const round = await writer.getRow('round', merged.roundId);
      if (round?.isDeleted) {
        writer.putRow('round', { ...round, isDeleted: false });
      }
    }
    return merged;
  },
  mergeRecovered: (older, newer) => ({
    ...newer,
    ...mergeEndFields(older, newer),
  }),
};
