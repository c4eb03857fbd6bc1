import { v4 as createUuid } from 'uuid';
import type { Arrow, EndFields } from '../../../core/protocol/entities/end';
import {
  buildScorecard,
  type Scorecard,
  type ScorecardRow,
} from '../../../core/scoring';
import { createDraft, type LocalStore } from '../store/localStore';
import { readRoundWithEnds } from './roundQueries';

type Shot = Omit<Arrow, 'id' | 'index'>;

/** One saved change to an arrow: `before` is null for an addition, `after` for a removal. */
export interface ArrowChange {
  /** The arrow's row before the change. */
  row: ScorecardRow;
  before: Arrow | null;
  after: Arrow | null;
}

export interface ArrowLocation {
  row: ScorecardRow;
  arrow: Arrow;
}

export function findArrow(
  { rows }: Scorecard,
  arrowId: string | null,
): ArrowLocation | null {
  for (const row of rows) {
    const arrow = row.arrows.find(({ id }) => id === arrowId);
    if (arrow) return { row, arrow };
  }
  return null;
}

function createEndDraft(
  roundId: string,
  row: ScorecardRow,
  changes: Partial<EndFields>,
) {
  const fields: EndFields = {
    roundId,
    index: row.endIndex,
    distanceM: row.stage.distanceM,
    arrows: [],
    deletedArrowIds: [],
    ...changes,
  };
  // Ends merge by arrow id, so the server does not use their base version.
  return createDraft(
    'end',
    { id: row.endId ?? createUuid(), version: 0 },
    'upsert',
    fields,
  );
}

/** Saves the change that `decideChange` makes to the current scorecard as one mutation. */
async function saveArrowChange(
  store: LocalStore,
  roundId: string,
  decideChange: (scorecard: Scorecard) => ArrowChange | null,
): Promise<ArrowChange | null> {
  let change: ArrowChange | null = null;
  await store.enqueueMutation(async records => {
    const detail = await readRoundWithEnds(records, roundId);
    change =
      detail && decideChange(buildScorecard(detail.round.stages, detail.ends));
    if (!change) return null;

    const { row, before, after } = change;
    return createEndDraft(roundId, row, {
      arrows: after ? [after] : [],
      deletedArrowIds: before && !after ? [before.id] : [],
    });
  });
  return change;
}

/** Puts `shot` in the first free slot. Returns null when the round is full. */
export function addArrow(store: LocalStore, roundId: string, shot: Shot) {
  return saveArrowChange(store, roundId, ({ nextRow: row }) => {
    if (!row) return null;
    const after = {
      ...shot,
      id: createUuid(),
      index: (row.arrows.at(-1)?.index ?? -1) + 1,
    };
    return { row, before: null, after };
  });
}

export function updateArrow(
  store: LocalStore,
  roundId: string,
  arrowId: string,
  shot: Partial<Shot>,
) {
  return saveArrowChange(store, roundId, scorecard => {
    const location = findArrow(scorecard, arrowId);
    if (!location) return null;
    const { row, arrow } = location;
    return { row, before: arrow, after: { ...arrow, ...shot } };
  });
}

/** Removes the arrow with `arrowId`, or the last one on the scorecard if it is omitted. */
export function removeArrow(
  store: LocalStore,
  roundId: string,
  arrowId?: string,
) {
  return saveArrowChange(store, roundId, scorecard => {
    const lastArrow = scorecard.rows.flatMap(row => row.arrows).at(-1);
    const location = findArrow(scorecard, arrowId ?? lastArrow?.id ?? null);
    return (
      location && { row: location.row, before: location.arrow, after: null }
    );
  });
}

/** Reverses `change`. A removed arrow returns under a new id, since its tombstone is final. */
export function revertArrowChange(
  store: LocalStore,
  roundId: string,
  { row, before, after }: ArrowChange,
) {
  if (!before) return removeArrow(store, roundId, after?.id);
  if (after) return updateArrow(store, roundId, after.id, before);
  return saveArrowChange(store, roundId, ({ rows }) => ({
    row:
      rows.find(({ endId }) => endId === row.endId) ??
      rows.find(
        ({ endIndex, arrows, stage }) =>
          endIndex === row.endIndex && arrows.length < stage.arrowsPerEnd,
      ) ??
      row,
    before: null,
    after: { ...before, id: createUuid() },
  }));
}

export function removeEnd(
  store: LocalStore,
  roundId: string,
  row: ScorecardRow,
): Promise<void> {
  const deletedArrowIds = row.arrows.map(arrow => arrow.id);
  return store.enqueueMutation(async () =>
    createEndDraft(roundId, row, { deletedArrowIds }),
  );
}

/** `index` must be in the same stage as `row`. */
export function moveEnd(
  store: LocalStore,
  roundId: string,
  row: ScorecardRow,
  index: number,
): Promise<void> {
  return store.enqueueMutation(async () =>
    createEndDraft(roundId, row, { index }),
  );
}
