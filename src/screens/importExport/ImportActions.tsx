import { useTranslation } from 'react-i18next';
import type { FileImport } from '../../../core/protocol/imports';
import { Button } from '../../components/Button';
import { findImportQuestion } from './importQuestions';
import { hasNewRecords } from './importText';
import type { ImportDetails } from './useImportDetails';

interface Props {
  fileImport: FileImport;
  details: ImportDetails;
}

export function ImportActions({ fileImport, details }: Props) {
  const { t } = useTranslation();
  const { status, failure, summary } = fileImport;
  const cancelButton = (
    <Button
      variant="text"
      label={t('common.cancel')}
      onPress={details.discardImport}
    />
  );

  if (status === 'imported' || status === 'undone') {
    return (
      <>
        <Button label={t('common.done')} onPress={details.closeScreen} />
        {status === 'imported' && (
          <Button
            variant="text"
            label={t('importExport.undo.action')}
            onPress={details.undoImport}
          />
        )}
      </>
    );
  }
  const question = findImportQuestion(failure);
  if (question) {
    return (
      <>
        {question.answers.map(({ label, choices }) => (
          <Button
            key={label}
            label={label}
            onPress={() => details.previewFile(choices)}
          />
        ))}
        {cancelButton}
      </>
    );
  }
  if (failure?.cause === 'interrupted')
    return (
      <Button label={t('common.retry')} onPress={() => details.previewFile()} />
    );
  if (status === 'ready' && summary && hasNewRecords(summary)) {
    const label =
      summary.roundCount > 0
        ? t('importExport.preview.importRounds', { count: summary.roundCount })
        : t('importExport.preview.importRecords');
    return (
      <>
        <Button label={label} onPress={details.confirmImport} />
        {cancelButton}
      </>
    );
  }
  return (
    <Button
      label={t('importExport.chooseAnotherFile')}
      onPress={details.discardImport}
    />
  );
}
