import { asyncNoop, limitAsync } from 'es-toolkit';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Arrow } from '../../../core/protocol/entities/end';
import {
  canScoreValue,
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
  type ArrowLocation,
} from '../../data/rounds/arrowActions';
import { useHaptics } from '../../data/useHaptics';
import { formatArrowValue } from '../../format/rounds';

const NO_POSITION = { x: null, y: null };

/** Replaces `oldId` in `history`, after an undo has restored its arrow under `newId`. */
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
  const [isMoving, setIsMoving] = useState(false);
  const [focus, setFocus] = useState<{
    rowIndex: number;
    arrowId?: string;
  } | null>(null);

  const { rows, nextRow } = scorecard;
  const selection = findArrow(scorecard, selectedArrowId);
  // A scorecard always has a row: its first end exists before its first arrow.
  const currentRow = nextRow ?? (rows.at(-1) as ScorecardRow);
  const viewedRow =
    selection?.row ?? (focus && rows[focus.rowIndex]) ?? currentRow;
  const inputRow = selection?.row ?? currentRow;
  const isReviewing =
    !selection &&
    viewedRow !== currentRow &&
    viewedRow.rowIndex !== currentRow.rowIndex - 1;

  const focusedArrow =
    viewedRow.arrows.find(arrow => arrow.id === focus?.arrowId) ??
    viewedRow.arrows.at(-1);
  const lineCutterValue =
    focusedArrow && hasPosition(focusedArrow)
      ? getLineCutterValue(focusedArrow, viewedRow.stage.scoringSystem)
      : null;

  const clearSelection = () => setSelectedArrowId(null);

  function showChange({ row, after }: ArrowChange) {
    setFocus({ rowIndex: row.rowIndex, arrowId: after?.id });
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
    clearSelection();
    return enqueueEdit(async () => recordChange(await saveChange()));
  }

  async function enterPoint(point: Point) {
    if (isReviewing) return triggerHaptic('warning');
    const shot = {
      ...getArrowValue(point, inputRow.stage.scoringSystem),
      ...point,
    };
    await enqueueChange(() =>
      selection
        ? updateArrow(store, roundId, selection.arrow.id, shot)
        : addArrow(store, roundId, shot),
    );
  }

  /** Keeps the arrow's position unless it contradicts `value`. */
  function correctValue({ row, arrow }: ArrowLocation, value: ArrowValue) {
    const keepsPosition =
      hasPosition(arrow) &&
      canScoreValue(arrow, value, row.stage.scoringSystem);
    const changes = keepsPosition ? value : { ...value, ...NO_POSITION };
    return enqueueChange(() => updateArrow(store, roundId, arrow.id, changes));
  }

  /** Reverses the last change made on this screen; with none left, removes the last arrow. */
  async function undoChange() {
    const change = historyRef.current.at(-1);
    const reversal = change
      ? await revertArrowChange(store, roundId, change)
      : await removeArrow(store, roundId);
    // After the save, so that an undo that failed can be retried.
    historyRef.current.pop();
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
    /** Whether the next point on the face repositions the selected arrow. */
    isMoving,
    startMove: () => setIsMoving(true),
    clearSelection,
    /** The end that the face shows. It stays on a finished end, so that its group can be read. */
    viewedRow,
    /** The end that the next entry changes. */
    inputRow,
    enterValue: (value: ArrowValue) =>
      enqueueChange(() =>
        addArrow(store, roundId, { ...value, ...NO_POSITION }),
      ),
    correctValue,
    /** Whether the face shows an end away from the current one, and so takes no new arrow. */
    isReviewing,
    enterPoint,
    /** Null unless the latest changed arrow can be raised. */
    raiseLineCutter:
      focusedArrow &&
      lineCutterValue &&
      !isSameArrowValue(focusedArrow, lineCutterValue)
        ? () =>
            enqueueChange(() =>
              updateArrow(store, roundId, focusedArrow.id, lineCutterValue),
            )
        : null,
    removeArrow: ({ arrow }: ArrowLocation) =>
      enqueueChange(() => removeArrow(store, roundId, arrow.id)),
    undoChange: () => enqueueEdit(undoChange),
    /** Resolves once every earlier tap is saved, which can be before it is rendered. */
    waitForEdits: () => enqueueEdit(asyncNoop),
    /** Removes a duplicate end, or keeps it as the end with `newEndIndex`. */
    async resolveDuplicate(row: ScorecardRow, newEndIndex: number | null) {
      historyRef.current = [];
      clearSelection();
      setFocus(null);
      await (newEndIndex === null
        ? removeEnd(store, roundId, row)
        : moveEnd(store, roundId, row, newEndIndex));
    },
    selectArrow: useCallback((arrowId: string) => {
      setSelectedArrowId(arrowId);
      setIsMoving(false);
    }, []),
    showRow(rowIndex: number) {
      clearSelection();
      setFocus({ rowIndex });
    },
  };
}

export type ArrowEditor = ReturnType<typeof useArrowEditor>;
