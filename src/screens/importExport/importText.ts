import type {
  FileImport,
  ImportFailure,
  ImportSummary,
  LineError,
} from '../../../core/protocol/imports';
import { formatDate } from '../../format/dates';
import { i18n } from '../../i18n';

export function hasNewRecords(summary: ImportSummary): boolean {
  return summary.roundCount > 0 || summary.recordCounts.length > 0;
}

export function formatCount(value: number): string {
  return i18n.t('importExport.number', { value });
}

export function formatDateRange(summary: ImportSummary): string | null {
  const { firstStartedAt, latestRounds } = summary;
  if (!firstStartedAt || !latestRounds[0]) return null;
  const first = formatDate(firstStartedAt);
  const last = formatDate(latestRounds[0].startedAt);
  return first === last
    ? first
    : i18n.t('importExport.dateRange', { first, last });
}

export function formatFailure({
  cause,
  line = 0,
  value = '',
}: ImportFailure): string {
  return i18n.t(`importExport.failures.${cause}`, { line, value });
}

export function formatLineCause({ cause, value }: LineError): string {
  return i18n.t(`importExport.lineErrors.causes.${cause}`, {
    value: value
      ? i18n.t('importExport.lineErrors.quoted', { value })
      : i18n.t('importExport.lineErrors.blank'),
  });
}

/** What the archer most needs to know about a file that was read; null for a clean preview. */
export function getImportNotice(
  { status, failure, keptRecordCount }: FileImport,
  summary: ImportSummary,
) {
  if (failure)
    return { tone: 'error', message: formatFailure(failure) } as const;
  if (status === 'imported')
    return {
      tone: 'success',
      message: i18n.t('importExport.preview.imported'),
    } as const;
  if (status === 'undone') {
    const message =
      keptRecordCount > 0
        ? i18n.t('importExport.undo.kept', { count: keptRecordCount })
        : i18n.t('importExport.undo.done');
    return { tone: 'info', message } as const;
  }
  const count = summary.lineErrorCount;
  if (count > 0)
    return {
      tone: 'warning',
      message: i18n.t('importExport.lineErrors.count', { count }),
    } as const;
  return hasNewRecords(summary) || summary.similarRoundCount > 0
    ? null
    : ({
        tone: 'info',
        message: i18n.t('importExport.preview.nothingNew'),
      } as const);
}
