import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/EqualColumns';
import { Keypad } from '../../components/Keypad';
import { Sheet } from '../../components/overlays/Sheet';
import { EndArrows } from '../../components/scorecard/EndArrows';
import type { ArrowLocation } from '../../data/rounds/arrowActions';
import { getArrowNumbers } from './scoringText';
import type { ArrowEditor } from './useArrowEditor';

interface Props {
  editor: ArrowEditor;
  selection: ArrowLocation;
  /** Whether the face is on screen to take a new position. */
  canMove: boolean;
}

/** The keypad sheet that corrects, moves or removes the selected arrow. */
export function ArrowSheet({ editor, selection, canMove }: Props) {
  const { t } = useTranslation();
  const { row, arrow } = selection;

  return (
    <Sheet
      title={t('scoring.changeArrow', getArrowNumbers(selection))}
      onClose={editor.clearSelection}
    >
      <View style={styles.arrows}>
        <EndArrows row={row} badgeSize={34} selectedArrowId={arrow.id} />
      </View>
      <Keypad
        scoringSystem={row.stage.scoringSystem}
        isRepeatable={false}
        onPressValue={value => editor.correctValue(selection, value)}
      />
      <EqualColumns>
        <Button
          variant="destructive"
          label={t('scoring.removeArrow')}
          onPress={() => editor.removeArrow(selection)}
        />
        {canMove && (
          <Button
            variant="secondary"
            label={t('scoring.moveArrow')}
            onPress={editor.startMove}
          />
        )}
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={editor.clearSelection}
        />
      </EqualColumns>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  arrows: { flexDirection: 'row', justifyContent: 'center' },
});
