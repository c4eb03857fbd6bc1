import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  blockPeerEndpoint,
  listLinksEndpoint,
  reportPeerEndpoint,
  type REPORT_REASONS,
} from '../../../core/protocol/links';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useForm } from '../../components/form/useForm';
import { useToast } from '../../components/overlays/ToastContext';
import { useAccount } from '../../data/contexts';
import { useRefreshEndpoints } from '../../data/useRefreshEndpoints';
import { useAppNavigation } from '../../navigation/hooks';

const schema = reportPeerEndpoint.body.extend({ shouldBlock: z.boolean() });

export function useReportForm(linkId: string) {
  const { t } = useTranslation();
  const { api } = useAccount();
  const navigation = useAppNavigation();
  const refreshEndpoints = useRefreshEndpoints();
  const showToast = useToast();
  const form = useForm({
    schema,
    initialValues: {
      reason: null as (typeof REPORT_REASONS)[number] | null,
      details: '',
      shouldBlock: true,
    },
    async onSubmit({ shouldBlock, ...body }) {
      const params = { linkId };
      if (shouldBlock) {
        await api.callEndpoint(blockPeerEndpoint, { params, body: {} });
        await refreshEndpoints(listLinksEndpoint);
      }
      await api.callEndpoint(reportPeerEndpoint, { params, body });
      showToast({ message: t('links.report.done') });
      navigation.goBack();
    },
  });
  useDiscardGuard(form.hasUnsavedChanges);
  return form;
}
