import { intersection } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import {
  cancelLinkCodeEndpoint,
  createLinkCodesEndpoint,
  listLinkCodesEndpoint,
  type LinkCode,
  type LinkKind,
} from '../../../core/protocol/links';
import { useDialogs } from '../../components/overlays/DialogProvider';
import { useAccount, useProfile } from '../../data/contexts';
import { useApiQuery } from '../../data/useApiQuery';
import { useRefreshEndpoints } from '../../data/useRefreshEndpoints';
import { useStoredSettings } from '../../data/useStoredSettings';
import { usePlatform } from '../../platform/PlatformContext';

export function useLinkCodes(kind: LinkKind) {
  const { t } = useTranslation();
  const { api, syncScheduler } = useAccount();
  const { name } = useProfile();
  const { shareText } = usePlatform();
  const { requestConfirmation } = useDialogs();
  const refreshEndpoints = useRefreshEndpoints();
  const {
    query: { data: sharedCodes },
    saveSettings,
  } = useStoredSettings('sharedLinkCodes');
  const query = useApiQuery(listLinkCodesEndpoint, { query: { kind } });
  const unusedCodes = query.data?.codes.map(({ code }) => code) ?? [];
  const shareCodes = (codes: string[]) =>
    shareText(
      t(`links.codes.${kind}.shareMessage`, { name, codes: codes.join('\n') }),
    );

  return {
    query,
    sharedCodes: sharedCodes?.[kind] ?? [],
    shareAllCodes: () => shareCodes(unusedCodes),

    async createCodes(count: number) {
      // The server must hold the profile's role and name first.
      await syncScheduler.syncNow();
      await api.callEndpoint(createLinkCodesEndpoint, {
        body: { kind, count },
      });
      await refreshEndpoints(listLinkCodesEndpoint);
    },

    async shareCode({ code }: LinkCode) {
      if (!(await shareCodes([code])) || !sharedCodes) return;
      await saveSettings({
        ...sharedCodes,
        [kind]: intersection(unusedCodes, [...sharedCodes[kind], code]),
      });
    },

    async cancelCode({ code }: LinkCode) {
      const isConfirmed = await requestConfirmation({
        title: t('links.codes.cancelTitle'),
        message: t('links.codes.cancelMessage', { code }),
        confirmLabel: t('links.codes.cancelConfirm'),
        cancelLabel: t('links.codes.keep'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await api.callEndpoint(cancelLinkCodeEndpoint, { body: { code } });
      await refreshEndpoints(listLinkCodesEndpoint);
    },
  };
}
