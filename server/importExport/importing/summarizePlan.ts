import { countBy, sumBy } from 'es-toolkit';
import { ENTITY_NAMES } from '../../../core/protocol/entities/registry';
import type { ImportSummary } from '../../../core/protocol/imports';
import { compareNewestFirst, pickFormat } from '../../../core/scoring';
import type { ParsedFile } from '../parsing/parsedFile';
import type { ImportPlan } from './planImport';

const PREVIEW_ROUND_COUNT = 5;

export function summarizePlan(
  file: ParsedFile,
  plan: ImportPlan,
): ImportSummary {
  const rounds = plan.rounds
    .map(({ id, fields, total, ends }) => ({
      ...pickFormat(fields),
      id,
      startedAt: fields.startedAt,
      total,
      arrowCount: sumBy(ends, end => end.arrows.length),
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
    existingRoundCount: file.rounds.length - rounds.length,
    firstStartedAt: rounds.at(-1)?.startedAt ?? null,
    latestRounds: rounds.slice(0, PREVIEW_ROUND_COUNT),
    lineErrorCount: file.lineErrorCount,
  };
}
