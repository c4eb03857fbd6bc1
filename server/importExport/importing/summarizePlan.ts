import { countBy, sumBy } from 'es-toolkit';
import { ENTITY_NAMES } from '../../../core/protocol/entities/registry';
import type { ImportSummary } from '../../../core/protocol/imports';
import { compareNewestFirst, pickFormat } from '../../../core/scoring';
import type { ParsedFile } from '../parsing/parsedFile';
import type { ImportPlan, NewRound } from './planImport';

const PREVIEW_ROUND_COUNT = 5;
const MAX_LISTED_SIMILAR_COUNT = 20;

function toRoundPreview({ id, fields, total, ends }: NewRound) {
  return {
    ...pickFormat(fields),
    id,
    startedAt: fields.startedAt,
    total,
    arrowCount: sumBy(ends, end => end.arrows.length),
  };
}

export function summarizePlan(
  file: ParsedFile,
  plan: ImportPlan,
): ImportSummary {
  const rounds = plan.rounds.map(toRoundPreview).sort(compareNewestFirst);
  const similarRounds = plan.similarRounds
    .map(({ round, storedTotal }) => ({
      ...toRoundPreview(round),
      storedTotal,
    }))
    .sort(compareNewestFirst);
  const countsByEntity = countBy(plan.records, record => record.entity);
  return {
    format: file.format,
    roundCount: rounds.length,
    arrowCount: sumBy(rounds, round => round.arrowCount),
    total: sumBy(rounds, round => round.total),
    recordCounts: ENTITY_NAMES.filter(entity => entity in countsByEntity).map(
      entity => ({ entity, count: countsByEntity[entity] }),
    ),
    existingRoundCount:
      file.rounds.length - rounds.length - similarRounds.length,
    similarRoundCount: similarRounds.length,
    similarRounds: similarRounds.slice(0, MAX_LISTED_SIMILAR_COUNT),
    firstStartedAt: rounds.at(-1)?.startedAt ?? null,
    latestRounds: rounds.slice(0, PREVIEW_ROUND_COUNT),
    lineErrorCount: file.lineErrorCount,
  };
}
