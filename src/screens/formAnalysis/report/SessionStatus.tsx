import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressBar } from '../../../components/ProgressBar';
import { StatsLine } from '../../../components/StatsLine';
import type { DisplayedSession } from '../../../data/formAnalysis/useLocalUploads';
import { i18n } from '../../../i18n';
import { getGuidePose } from '../pose/guidePoses';
import { PoseThumbnail } from '../pose/PoseThumbnail';
import { describeProgress } from '../sessionText';

interface Props {
  session: DisplayedSession;
}

function getProgressMessage({ status, localUpload }: DisplayedSession): string {
  if (status === 'analysing')
    return i18n.t('formAnalysis.status.analysingMessage');
  if (!localUpload) return i18n.t('formAnalysis.status.remoteMessage');
  const { errorCode } = localUpload;
  if (!errorCode) return i18n.t('formAnalysis.status.uploadingMessage');
  return errorCode === 'offline' || errorCode === 'server_unavailable'
    ? i18n.t('formAnalysis.status.offlineMessage')
    : i18n.t(`errors.${errorCode}`);
}

/** A session that has no report: its progress, or why it failed. */
export function SessionStatus({ session }: Props) {
  const { t } = useTranslation();
  const { failureReason, angle, handedness, localUpload, progress } = session;
  if (failureReason) {
    return (
      <EmptyState
        icon={CircleAlert}
        title={t(`formAnalysis.failures.${failureReason}.title`)}
        message={t(`formAnalysis.failures.${failureReason}.message`)}
      />
    );
  }

  const { label, fraction, percentText } = describeProgress(session);
  const step = t(`formAnalysis.status.${progress ? 'analysing' : 'uploading'}`);
  return (
    <EmptyState
      picture={
        <PoseThumbnail pose={getGuidePose(angle, handedness)} size={180} />
      }
      title={label}
      message={getProgressMessage(session)}
    >
      <ProgressBar
        label={step}
        fraction={fraction}
        color={localUpload?.errorCode ? 'warning' : 'accent'}
      />
      <StatsLine parts={[step !== label && step, percentText]} />
    </EmptyState>
  );
}
