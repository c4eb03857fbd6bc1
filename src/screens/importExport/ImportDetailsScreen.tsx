import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { isJobStatus, type FileImport } from '../../../core/protocol/imports';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ImportActions } from './ImportActions';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { formatFailure } from './importText';
import { useImportDetails } from './useImportDetails';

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
        {fileImport => <ImportState fileImport={fileImport} />}
      </QueryContent>
    </Screen>
  );
}

function ImportState({ fileImport }: { fileImport: FileImport }) {
  const { t } = useTranslation();
  const { status, fileName, progress, failure, summary } = fileImport;
  if (isJobStatus(status))
    return (
      <ImportProgress status={status} fileName={fileName} fraction={progress} />
    );
  if (status === 'failed' && failure) {
    const isQuestion = failure.cause === 'ambiguousDates';
    return (
      <EmptyState
        icon={isQuestion ? CalendarDays : FileX}
        title={t(
          isQuestion
            ? 'importExport.dateOrder.title'
            : 'importExport.statuses.failed',
        )}
        message={formatFailure(failure)}
      />
    );
  }
  return summary && <ImportPreview fileImport={fileImport} summary={summary} />;
}
