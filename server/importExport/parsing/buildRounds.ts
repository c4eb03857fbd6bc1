import { chunk, sumBy, uniq } from 'es-toolkit';
import { HOUR_MS, SECOND_MS } from '../../../core/durations';
import {
  ARROWS_PER_END_RANGE,
  MAX_END_COUNT,
  MAX_INDOOR_DISTANCE_M,
  MAX_ROUND_NAME_LENGTH,
  MAX_ROUND_NOTES_LENGTH,
} from '../../../core/protocol/entities/round';
import { hasPosition, sumArrowValues } from '../../../core/scoring';
import { toTimestamp } from './dates';
import { inferFormat } from './inferFormat';
import { createOccurrenceCounter } from './occurrenceCounter';
import type { ParsedRound, ParseOptions } from './parsedFile';
import type { DraftEnd, RoundDraft } from './roundDraft';
import { resolveTenRing } from './tenRing';
import { truncateText } from './text';

/** A round without a time starts at noon, so that it keeps its date in nearby time zones. */
const NOON_MS = 12 * HOUR_MS;

function splitLongEnd({ target, arrows }: DraftEnd): DraftEnd[] {
  const partCount = Math.ceil(arrows.length / ARROWS_PER_END_RANGE.max);
  return chunk(arrows, Math.ceil(arrows.length / partCount)).map(part => ({
    target,
    arrows: part,
  }));
}

/** Splits ends and rounds that exceed the limits of a record, so that no arrow is lost. */
function splitLongRound(draft: RoundDraft): RoundDraft[] {
  return chunk(draft.ends.flatMap(splitLongEnd), MAX_END_COUNT).map(ends => ({
    ...draft,
    ends,
  }));
}

/** Record ids derive from this key, so its layout must not change. */
function getContentKey({ date, ends }: RoundDraft): string {
  const endKeys = ends.map(
    ({ target, arrows }) =>
      `${target.distanceM}:${arrows.map(arrow => (arrow.isX ? 'X' : arrow.value))}`,
  );
  return [date, ...endKeys].join('/');
}

function buildRound(
  draft: RoundDraft,
  sourceId: string,
  startedAt: string,
  options: ParseOptions,
): ParsedRound {
  const { ends } = draft;
  const format = resolveTenRing(
    inferFormat(ends, draft.formatName, draft.isOpenPractice),
    draft,
    options,
  );
  const isPlotted = ends.some(end => end.arrows.some(hasPosition));
  const isShortRange = format.stages.every(
    stage => (stage.distanceM ?? Infinity) <= MAX_INDOOR_DISTANCE_M,
  );
  const name = draft.name.replace(/[\s\p{Cc}]+/gu, ' ');
  const notes = uniq(draft.notes.filter(Boolean)).join('\n');
  return {
    sourceId,
    setupName: draft.setupName,
    fields: {
      ...format,
      name: truncateText(name, MAX_ROUND_NAME_LENGTH) || format.name,
      isIndoor: draft.isIndoor ?? format.isIndoor ?? isShortRange,
      setupId: null,
      input: isPlotted ? 'face' : 'keypad',
      status: 'closed',
      startedAt,
      closedAt: startedAt,
      notes: truncateText(notes, MAX_ROUND_NOTES_LENGTH),
      sightMoveArrowCounts: [],
    },
    total: sumBy(ends, end => sumArrowValues(end.arrows)),
    ends: ends.map(({ target, arrows }, index) => ({
      index,
      distanceM: target.distanceM,
      arrows,
    })),
  };
}

export function buildRounds(
  drafts: readonly RoundDraft[],
  options: ParseOptions,
): ParsedRound[] {
  const countEqualRounds = createOccurrenceCounter();
  const countRoundsOnDate = createOccurrenceCounter();
  return drafts.flatMap(splitLongRound).map(draft => {
    const { date, timeZone } = draft;
    const key = draft.sourceId ?? getContentKey(draft);
    const occurrenceIndex = countEqualRounds(key);
    const timeOfDayMs =
      draft.timeOfDayMs ?? NOON_MS + countRoundsOnDate(date) * SECOND_MS;
    return buildRound(
      draft,
      occurrenceIndex === 0 ? key : `${key}#${occurrenceIndex}`,
      toTimestamp(date, timeOfDayMs, timeZone),
      options,
    );
  });
}
