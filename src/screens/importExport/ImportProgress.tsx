import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { JobStatus } from '../../../core/protocol/imports';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { useTheme } from '../../theme';

interface Props {
  status: JobStatus | 'uploading';
  fileName: string;
  fraction: number;
}

export function ImportProgress({ status, fileName, fraction }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t(`importExport.statuses.${status}`);
  return (
    <EmptyState
      picture={
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      }
      title={title}
      message={fileName}
    >
      {status !== 'reading' && (
        <ProgressBar label={title} fraction={fraction} />
      )}
      {(status === 'importing' || status === 'undoing') && (
        <AppText variant="caption" color="mutedText" isCentered>
          {t('importExport.canLeave')}
        </AppText>
      )}
    </EmptyState>
  );
}
