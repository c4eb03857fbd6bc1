import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/EqualColumns';
import { DuplicateEndActions } from './DuplicateEndActions';
import type { Scoring } from './useScoring';

export function ScoringActions({
  round,
  input,
  scorecard,
  editor,
  requestClose,
}: Scoring) {
  const { t } = useTranslation();
  const { nextRow } = scorecard;
  const { selection, viewedRow, raiseLineCutter } = editor;
  const isFaceInput = input === 'face';

  if (selection?.row.duplicate)
    return <DuplicateEndActions editor={editor} row={selection.row} />;
  if (selection && editor.isMoving) {
    return (
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={editor.clearSelection}
      />
    );
  }

  return (
    <EqualColumns>
      <Button
        variant="secondary"
        label={t('common.undo')}
        isRepeatable
        isDisabled={round.arrowCount === 0}
        onPress={editor.undoChange}
      />
      {isFaceInput && (
        <Button
          variant="secondary"
          label={t('scoring.lineCutter')}
          isDisabled={!raiseLineCutter}
          onPress={() => raiseLineCutter?.()}
        />
      )}
      {isFaceInput && nextRow && nextRow !== viewedRow ? (
        <Button
          label={t(
            round.roundType === 'threeD'
              ? 'scoring.nextTarget'
              : 'scoring.nextEnd',
          )}
          onPress={() => editor.showRow(nextRow.rowIndex)}
        />
      ) : (
        <Button
          variant={nextRow ? 'secondary' : 'primary'}
          label={t('scoring.close')}
          isDisabled={round.arrowCount === 0}
          onPress={requestClose}
        />
      )}
    </EqualColumns>
  );
}
