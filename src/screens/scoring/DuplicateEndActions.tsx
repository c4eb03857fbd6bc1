import { useTranslation } from 'react-i18next';
import type { ScorecardRow } from '../../../core/scoring';
import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/EqualColumns';
import { useDialogs } from '../../components/overlays/DialogProvider';
import { formatArrowValue } from '../../format/rounds';
import { joinParts } from '../../format/text';
import type { ArrowEditor } from './useArrowEditor';

interface Props {
  editor: ArrowEditor;
  row: ScorecardRow;
}

/** The choices for an end that two phones both scored. */
export function DuplicateEndActions({ editor, row }: Props) {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialogs();
  const freeEndIndex = row.duplicate?.freeEndIndex ?? null;

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('scoring.duplicate.removeTitle', { end: row.endNumber }),
      message: joinParts(...row.arrows.map(formatArrowValue)),
      confirmLabel: t('scoring.duplicate.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await editor.resolveDuplicate(row, null);
  }

  return (
    <EqualColumns>
      <Button
        variant="destructive"
        label={t('scoring.duplicate.remove')}
        onPress={confirmRemoval}
      />
      <Button
        variant="secondary"
        label={t('scoring.duplicate.keep')}
        isDisabled={freeEndIndex === null}
        onPress={() => editor.resolveDuplicate(row, freeEndIndex)}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={editor.clearSelection}
      />
    </EqualColumns>
  );
}
