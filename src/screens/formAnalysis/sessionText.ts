import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { DisplayedSession } from '../../data/formAnalysis/useLocalUploads';
import { formatRelativeDay, formatTime } from '../../format/dates';
import { formatPercent } from '../../format/quantities';
import { i18n } from '../../i18n';

export function formatClipTime(createdAt: string, now: Date): string {
  return i18n.t('formAnalysis.dayAndTime', {
    day: formatRelativeDay(createdAt, now),
    time: formatTime(createdAt),
  });
}

export function formatReplayFileName(createdAt: string): string {
  const date = format(parseISO(createdAt), 'yyyy-MM-dd-HHmmss');
  return i18n.t('formAnalysis.report.fileName', { date });
}

export function formatReplayTime(timeSeconds: number): string {
  return i18n.t('formAnalysis.seconds', { value: timeSeconds.toFixed(2) });
}

/** The current step of a session that is uploading or analysing. */
export function describeProgress(session: DisplayedSession) {
  const { progress, localUpload, receivedBytes, sizeBytes } = session;
  const fraction = progress?.fraction ?? receivedBytes / sizeBytes;
  const uploadState = localUpload?.errorCode ? 'paused' : 'uploading';
  return {
    fraction,
    label: progress
      ? i18n.t(`formAnalysis.status.stages.${progress.stage}`)
      : i18n.t(`formAnalysis.status.${uploadState}`),
    percentText: formatPercent(Math.floor(fraction * 100)),
  };
}
