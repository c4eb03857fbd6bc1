import { asyncNoop, limitAsync } from 'es-toolkit';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Arrow } from '../../../core/protocol/entities/end';
import {
  getArrowValue,
  getLineCutterValue,
  hasPosition,
  isSameArrowValue,
  type ArrowValue,
  type Point,
  type Scorecard,
  type ScorecardRow,
} from '../../../core/scoring';
import { useToast } from '../../components/overlays/ToastContext';
import { useAccount } from '../../data/contexts';
import {
  addArrow,
  findArrow,
  moveEnd,
  removeArrow,
  removeEnd,
  revertArrowChange,
  updateArrow,
  type ArrowChange,
  type Shot,
} from '../../data/rounds/arrowActions';
import { useHaptics } from '../../data/useHaptics';
import { formatArrowValue } from '../../format/rounds';

/** Points `history` at the new id of an arrow that an undo has brought back. */
function replaceArrowId(
  history: ArrowChange[],
  oldId: string,
  newId: string,
): ArrowChange[] {
  const replaceId = (arrow: Arrow | null) =>
    arrow?.id === oldId ? { ...arrow, id: newId } : arrow;
  return history.map(change => ({
    ...change,
    before: replaceId(change.before),
    after: replaceId(change.after),
  }));
}

/** Runs edits one at a time, so that each sees the history that the earlier ones leave. */
function createEditQueue() {
  return limitAsync((runEdit: () => Promise<void>) => runEdit(), 1);
}

/** The selection, the end in view and the undo history of a round being scored. */
export function useArrowEditor(roundId: string, scorecard: Scorecard) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const showToast = useToast();
  const triggerHaptic = useHaptics();
  const [enqueueEdit] = useState(createEditQueue);
  const historyRef = useRef<ArrowChange[]>([]);
  const [selectedArrowId, setSelectedArrowId] = useState<string | null>(null);
  const [focus, setFocus] = useState<{
    position: number;
    arrowId?: string;
  } | null>(null);

  const { rows, nextRow } = scorecard;
  const selection = findArrow(scorecard, selectedArrowId);
  // A scorecard always has a row: its first end exists before its first arrow.
  const currentRow = nextRow ?? (rows.at(-1) as ScorecardRow);
  const viewedRow =
    selection?.row ?? (focus && rows[focus.position]) ?? currentRow;
  const inputRow = selection?.row ?? currentRow;
  const isReviewing =
    !selection &&
    viewedRow !== currentRow &&
    viewedRow.position !== currentRow.position - 1;

  const focusedArrow =
    selection?.arrow ??
    viewedRow.arrows.find(arrow => arrow.id === focus?.arrowId) ??
    viewedRow.arrows.at(-1);
  const lineCutterValue =
    focusedArrow && hasPosition(focusedArrow)
      ? getLineCutterValue(focusedArrow, viewedRow.stage.scoringSystem)
      : null;

  function showChange({ row, after }: ArrowChange) {
    setSelectedArrowId(null);
    setFocus({ position: row.position, arrowId: after?.id });
  }

  function recordChange(change: ArrowChange | null) {
    if (!change) return triggerHaptic('warning');
    const { row, before } = change;
    const completesEnd =
      !before && row.arrows.length + 1 === row.stage.arrowsPerEnd;
    triggerHaptic(completesEnd ? 'success' : 'tap');
    historyRef.current.push(change);
    showChange(change);
  }

  function enqueueChange(saveChange: () => Promise<ArrowChange | null>) {
    return enqueueEdit(async () => recordChange(await saveChange()));
  }

  function enterShot(shot: Shot) {
    return enqueueChange(() =>
      selection
        ? updateArrow(store, roundId, selection.arrow.id, shot)
        : addArrow(store, roundId, shot),
    );
  }

  /** Reverses the last change made on this screen; with none left, removes the last arrow. */
  async function undoChange() {
    const change = historyRef.current.pop();
    const reversal = change
      ? await revertArrowChange(store, roundId, change)
      : await removeArrow(store, roundId);
    if (!reversal) return;
    if (change?.before && reversal.after) {
      historyRef.current = replaceArrowId(
        historyRef.current,
        change.before.id,
        reversal.after.id,
      );
    }
    triggerHaptic('tap');
    showChange(reversal);
    if (!change && reversal.before) {
      showToast({
        message: t('scoring.removedLastArrow', {
          value: formatArrowValue(reversal.before),
          end: reversal.row.endNumber,
        }),
        action: {
          label: t('scoring.restoreArrow'),
          onPress: () => revertArrowChange(store, roundId, reversal),
        },
      });
    }
  }

  return {
    selection,
    /** The end that the face shows. It stays on a finished end, so that its group can be read. */
    viewedRow,
    /** The end that the next entry changes. */
    inputRow,
    enterValue: (arrow: ArrowValue) =>
      enterShot({ ...arrow, x: null, y: null }),
    /** Whether the face shows an end away from the current one, and so takes no new arrow. */
    isReviewing,
    async enterPoint(point: Point) {
      if (isReviewing) return triggerHaptic('warning');
      await enterShot({
        ...getArrowValue(point, inputRow.stage.scoringSystem),
        ...point,
      });
    },
    /** Null unless the latest or selected arrow can be raised. */
    raiseLineCutter:
      focusedArrow &&
      lineCutterValue &&
      !isSameArrowValue(focusedArrow, lineCutterValue)
        ? () =>
            enqueueChange(() =>
              updateArrow(store, roundId, focusedArrow.id, lineCutterValue),
            )
        : null,
    removeSelectedArrow: () =>
      selection &&
      enqueueChange(() => removeArrow(store, roundId, selection.arrow.id)),
    undoChange: () => enqueueEdit(undoChange),
    /** Resolves once every earlier tap is saved, which can be before it is rendered. */
    waitForEdits: () => enqueueEdit(asyncNoop),
    /** Removes a duplicate end, or keeps it as the end with `newEndIndex`. */
    async resolveDuplicate(row: ScorecardRow, newEndIndex: number | null) {
      historyRef.current = [];
      setSelectedArrowId(null);
      setFocus(null);
      await (newEndIndex === null
        ? removeEnd(store, roundId, row)
        : moveEnd(store, roundId, row, newEndIndex));
    },
    toggleSelection: useCallback(
      (arrowId: string) =>
        setSelectedArrowId(current => (current === arrowId ? null : arrowId)),
      [],
    ),
    showRow(position: number) {
      setSelectedArrowId(null);
      setFocus({ position });
    },
  };
}

export type ArrowEditor = ReturnType<typeof useArrowEditor>;
