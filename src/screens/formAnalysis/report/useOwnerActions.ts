import { useTranslation } from 'react-i18next';
import {
  deleteFormSessionEndpoint,
  moveReleaseEndpoint,
  retryAnalysisEndpoint,
  type FormSession,
} from '../../../../core/protocol/formSessions';
import { useDialogs } from '../../../components/overlays/DialogProvider';
import { useAccount } from '../../../data/contexts';
import { cacheSessionChange } from '../../../data/formAnalysis/sessionCache';
import type { DisplayedSession } from '../../../data/formAnalysis/useLocalUploads';
import { useReplayLink } from '../../../data/formAnalysis/useReplayLink';
import { useIsPremium } from '../../../data/useIsPremium';
import { useAppNavigation } from '../../../navigation/hooks';
import { usePlatform } from '../../../platform/PlatformContext';
import { formatReplayFileName } from '../sessionText';

/** What only the archer who filmed the clip may do with it. */
export function useOwnerActions(session: DisplayedSession) {
  const { t } = useTranslation();
  const { api, clipUploader, queryClient } = useAccount();
  const { files, shareFile } = usePlatform();
  const { requestConfirmation } = useDialogs();
  const navigation = useAppNavigation();
  const isPremium = useIsPremium();
  const requestReplayUrl = useReplayLink(session.id);
  const { localUpload } = session;
  const params = { id: session.id };

  async function startAnalysis(sendRequest: () => Promise<FormSession>) {
    if (isPremium) await cacheSessionChange(queryClient, await sendRequest());
    else navigation.navigate('Paywall');
  }

  return {
    async retrySession() {
      if (localUpload && isPremium) void clipUploader.resumeUploads();
      else
        await startAnalysis(() =>
          api.callEndpoint(retryAnalysisEndpoint, { params, body: {} }),
        );
    },
    moveRelease: (shotIndex: number, releaseTimeSeconds: number) =>
      startAnalysis(() =>
        api.callEndpoint(moveReleaseEndpoint, {
          params,
          body: { shotIndex, releaseTimeSeconds },
        }),
      ),
    openCapture: () => navigation.replace('FormCapture'),
    async shareReplay() {
      const fileName = formatReplayFileName(session.createdAt);
      const file = await files.downloadFile(await requestReplayUrl(), fileName);
      await shareFile({ ...file, fileName, mimeType: 'video/mp4' });
    },
    async deleteClip() {
      const isConfirmed = await requestConfirmation({
        title: t('formAnalysis.report.deleteTitle'),
        message: t('formAnalysis.report.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      // The upload may have finished while the dialog was open.
      if (!(await clipUploader.cancelUpload(session.id))) {
        await api.callEndpoint(deleteFormSessionEndpoint, { params });
        await cacheSessionChange(queryClient, null);
      }
      navigation.goBack();
    },
  };
}
