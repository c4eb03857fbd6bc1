import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createLinkEndpoint,
  listLinksEndpoint,
  previewLinkCodeEndpoint,
  type LinkKind,
} from '../../../core/protocol/links';
import { useForm } from '../../components/form/useForm';
import { useToast } from '../../components/overlays/ToastContext';
import { useAccount } from '../../data/contexts';
import { useRefreshEndpoints } from '../../data/useRefreshEndpoints';
import { useAppNavigation } from '../../navigation/hooks';

export interface CodePreview {
  code: string;
  kind: LinkKind;
  name: string;
}

export function useEnterCode() {
  const { t } = useTranslation();
  const { api } = useAccount();
  const navigation = useAppNavigation();
  const refreshEndpoints = useRefreshEndpoints();
  const showToast = useToast();
  const [preview, setPreview] = useState<CodePreview | null>(null);
  const form = useForm({
    schema: previewLinkCodeEndpoint.body,
    initialValues: { code: '' },
    submitErrorField: 'code',
    async onSubmit(body) {
      const issuer = await api.callEndpoint(previewLinkCodeEndpoint, { body });
      setPreview({ ...body, ...issuer });
    },
  });

  async function acceptLink({ code, kind, name }: CodePreview) {
    await api.callEndpoint(createLinkEndpoint, { body: { code } });
    await refreshEndpoints(listLinksEndpoint);
    showToast({ message: t(`links.enter.${kind}.done`, { name }) });
    navigation.goBack();
  }

  return { form, preview, acceptLink, declineLink: navigation.goBack };
}
