import { sum } from 'es-toolkit';
import type { Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import type { Round } from '../../../core/protocol/entities/round';
import type { ScorecardRow } from '../../../core/scoring';
import { formatStageDistances } from '../../format/rounds';
import { joinParts } from '../../format/text';
import type { ArrowSelectionProps } from './EndArrows';
import { ScorecardLine } from './ScorecardLine';

interface Props
  extends
    ArrowSelectionProps,
    Omit<FlatListProps<ScorecardRow>, 'data' | 'renderItem'> {
  ref?: Ref<FlatList<ScorecardRow>>;
  round: Round;
  rows: ScorecardRow[];
}

/** The per-end table. A round of several distances has a subtotal above each. */
export function ScorecardList({
  round,
  rows,
  selectedArrowId,
  onSelectArrow,
  ...listProps
}: Props) {
  function getHeading({ stage, stageIndex, rowIndex }: ScorecardRow) {
    const startsStage = rows[rowIndex - 1]?.stageIndex !== stageIndex;
    if (round.stages.length === 1 || !startsStage) return null;
    const subtotal = sum(round.stageTallies[stageIndex]?.endTotals ?? []);
    return joinParts(formatStageDistances([stage]), String(subtotal));
  }

  return (
    <FlatList
      {...listProps}
      data={rows}
      initialNumToRender={24}
      keyExtractor={row => row.endId ?? 'nextEnd'}
      renderItem={({ item: row }) => (
        <ScorecardLine
          row={row}
          heading={getHeading(row)}
          selectedArrowId={
            row.arrows.find(({ id }) => id === selectedArrowId)?.id
          }
          onSelectArrow={onSelectArrow}
        />
      )}
    />
  );
}
