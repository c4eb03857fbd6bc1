import { useTranslation } from 'react-i18next';
import { withdrawAttachmentEndpoint } from '../../../core/protocol/chat';
import { Button } from '../../components/Button';
import { useDialogs } from '../../components/overlays/DialogProvider';
import { useAccount } from '../../data/contexts';
import { getMessagesKey } from '../../data/links/messageCache';
import { refreshQueries } from '../../data/remoteCache';
import type { LinkProps } from '../links/LinkLoader';

interface Props extends LinkProps {
  attachmentId: string;
}

export function WithdrawButton({ link, attachmentId }: Props) {
  const { t } = useTranslation();
  const { api, queryClient } = useAccount();
  const { requestConfirmation } = useDialogs();
  const label = t('chat.attachments.withdraw');

  async function withdrawAttachment() {
    const isConfirmed = await requestConfirmation({
      title: t('chat.attachments.withdrawTitle'),
      message: t('chat.attachments.withdrawMessage', { name: link.peer.name }),
      confirmLabel: label,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.callEndpoint(withdrawAttachmentEndpoint, {
      params: { linkId: link.id, attachmentId },
    });
    await refreshQueries(queryClient, { queryKey: getMessagesKey(link.id) });
  }

  return <Button variant="text" label={label} onPress={withdrawAttachment} />;
}
