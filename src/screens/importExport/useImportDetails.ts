import { useTranslation } from 'react-i18next';
import {
  confirmImportEndpoint,
  discardImportEndpoint,
  getImportEndpoint,
  isJobStatus,
  previewImportEndpoint,
  undoImportEndpoint,
  type FileImport,
  type ImportChoices,
} from '../../../core/protocol/imports';
import { useDialogs } from '../../components/overlays/DialogProvider';
import { reportUnexpectedError } from '../../crashReporting';
import { useAccount } from '../../data/contexts';
import { getApiQueryKey, useApiQuery } from '../../data/useApiQuery';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';

const POLL_INTERVAL_MS = 400;

export function useImportDetails() {
  const { t } = useTranslation();
  const { api, queryClient } = useAccount();
  const { requestConfirmation } = useDialogs();
  const navigation = useAppNavigation();
  const params = { id: useRouteParams<'ImportDetails'>().importId };
  const query = useApiQuery(
    getImportEndpoint,
    { params },
    {
      refetchInterval: ({ state }) =>
        !state.error && isJobStatus(state.data?.status) && POLL_INTERVAL_MS,
    },
  );

  function cacheImport(fileImport: FileImport) {
    const queryKey = getApiQueryKey(getImportEndpoint, { params });
    queryClient.setQueryData(queryKey, fileImport);
  }

  return {
    query,
    previewFile: (body: ImportChoices = {}) =>
      api
        .callEndpoint(previewImportEndpoint, { params, body })
        .then(cacheImport),
    confirmImport: () =>
      api
        .callEndpoint(confirmImportEndpoint, { params, body: {} })
        .then(cacheImport),
    async undoImport() {
      const isConfirmed = await requestConfirmation({
        title: t('importExport.undo.title'),
        message: t('importExport.undo.message'),
        confirmLabel: t('importExport.undo.action'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      cacheImport(
        await api.callEndpoint(undoImportEndpoint, { params, body: {} }),
      );
    },
    discardImport() {
      // If this request fails, the server discards the file within a day.
      api
        .callEndpoint(discardImportEndpoint, { params })
        .catch(reportUnexpectedError);
      navigation.goBack();
    },
    closeScreen: navigation.goBack,
  };
}

export type ImportDetails = ReturnType<typeof useImportDetails>;
