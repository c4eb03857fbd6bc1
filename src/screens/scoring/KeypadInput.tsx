import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';
import type { ScorecardRow } from '../../../core/scoring';
import { Keypad } from '../../components/Keypad';
import { ToastOutlet } from '../../components/overlays/ToastProvider';
import { ScorecardList } from '../../components/scorecard/ScorecardList';
import { StatsLine } from '../../components/StatsLine';
import { RADIUS } from '../../theme';
import { formatEditingHint } from './scoringText';
import { useEndPosition } from './useEndPosition';
import type { Scoring } from './useScoring';

export function KeypadInput({ round, scorecard, editor }: Scoring) {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<ScorecardRow>>(null);
  const { rows, nextRow } = scorecard;
  const { selection, inputRow } = editor;
  const editingHint = formatEditingHint(scorecard, editor);
  const position = useEndPosition(round, nextRow ?? inputRow);
  const statusText = nextRow ? position : t('scoring.fullHint');

  function scrollToInputRow() {
    listRef.current?.scrollToIndex({
      index: inputRow.rowIndex,
      viewPosition: 0.5,
      animated: false,
    });
  }
  const handleArrowCountChange = useEffectEvent(scrollToInputRow);
  useEffect(() => handleArrowCountChange(), [round.arrowCount]);

  return (
    <>
      <ToastOutlet />
      <ScorecardList
        ref={listRef}
        round={round}
        rows={rows}
        selectedArrowId={selection?.arrow.id}
        style={styles.scorecard}
        onSelectArrow={editor.selectArrow}
        onLayout={scrollToInputRow}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current?.scrollToOffset({
            offset: index * averageItemLength,
            animated: false,
          })
        }
        onContentSizeChange={(_width, height) => {
          if (inputRow === rows.at(-1)) {
            listRef.current?.scrollToOffset({
              offset: height,
              animated: false,
            });
          }
        }}
      />
      <StatsLine
        parts={[editingHint ?? statusText]}
        color={editingHint ? 'warning' : 'mutedText'}
      />
      <View aria-hidden={selection !== null}>
        <Keypad
          scoringSystem={inputRow.stage.scoringSystem}
          isDisabled={!nextRow || selection !== null}
          onPressValue={editor.enterValue}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scorecard: { borderRadius: RADIUS.default },
});
