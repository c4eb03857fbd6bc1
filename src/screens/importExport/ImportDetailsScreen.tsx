import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { isJobStatus, type FileImport } from '../../../core/protocol/imports';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ImportActions } from './ImportActions';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { findImportQuestion } from './importQuestions';
import { formatFailure } from './importText';
import { useImportDetails, type ImportDetails } from './useImportDetails';

export function ImportDetailsScreen() {
  const { t } = useTranslation();
  const details = useImportDetails();
  const { query } = details;
  return (
    <Screen
      title={t('importExport.preview.title')}
      layout="fixed"
      footer={
        query.isSuccess &&
        !isJobStatus(query.data.status) && (
          <ImportActions fileImport={query.data} details={details} />
        )
      }
    >
      <QueryContent query={query}>
        {fileImport => (
          <ImportState fileImport={fileImport} details={details} />
        )}
      </QueryContent>
    </Screen>
  );
}

interface Props {
  fileImport: FileImport;
  details: ImportDetails;
}

function ImportState({ fileImport, details }: Props) {
  const { t } = useTranslation();
  const { status, fileName, progress, failure, summary } = fileImport;
  if (isJobStatus(status))
    return (
      <ImportProgress status={status} fileName={fileName} fraction={progress} />
    );
  if (status === 'failed' && failure) {
    const question = findImportQuestion(failure);
    return (
      <EmptyState
        icon={question?.icon ?? FileX}
        title={question?.title ?? t('importExport.statuses.failed')}
        message={formatFailure(failure)}
      />
    );
  }
  return (
    summary && (
      <ImportPreview
        fileImport={fileImport}
        summary={summary}
        onIncludeSimilarRounds={() =>
          details.previewFile({ addsSimilarRounds: true })
        }
      />
    )
  );
}
