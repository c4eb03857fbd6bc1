import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../../core/calendarDate';
import { ServiceError } from '../../../core/protocol/errors';
import { getExportLinkEndpoint } from '../../../core/protocol/imports';
import { reportUnexpectedError } from '../../crashReporting';
import { useAccount } from '../../data/contexts';
import { getTimeZone } from '../../data/importExport/timeZone';
import { useSyncStatus } from '../../data/sync/useSyncStatus';
import { usePlatform } from '../../platform/PlatformContext';

export function useExport() {
  const { t } = useTranslation();
  const { api, syncScheduler } = useAccount();
  const { apiUrl, clock, files, shareFile } = usePlatform();

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      // The server builds the export, so it first needs what is only on this phone.
      await syncScheduler.syncNow();
      const { path } = await api.callEndpoint(getExportLinkEndpoint, {
        query: { timeZone: getTimeZone() },
      });
      const fileName = t('importExport.export.fileName', {
        date: toCalendarDate(clock.getNow()),
      });
      const file = await files
        .downloadFile(apiUrl + path, fileName)
        .catch(() => {
          throw new ServiceError('server_unavailable', 'The download failed');
        });
      await shareFile({ ...file, fileName, mimeType: 'application/zip' });
    },
    onError: reportUnexpectedError,
  });

  return {
    isPending,
    error,
    hasRejectedChanges: useSyncStatus().status === 'rejected',
    shareExport: () => mutate(),
  };
}
