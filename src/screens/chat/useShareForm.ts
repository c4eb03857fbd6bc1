import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import {
  MAX_MESSAGE_LENGTH,
  sendMessageEvent,
  type Attachment,
} from '../../../core/protocol/chat';
import type { Link } from '../../../core/protocol/links';
import { createTextSchema, idSchema } from '../../../core/protocol/primitives';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useForm } from '../../components/form/useForm';
import { useToast } from '../../components/overlays/ToastContext';
import { useAccount } from '../../data/contexts';
import { useAppNavigation } from '../../navigation/hooks';
import { getInitialLinkIds, omitRevokedLinkIds } from '../links/linkSelection';

const schema = z.object({
  body: createTextSchema(MAX_MESSAGE_LENGTH),
  linkIds: z.array(idSchema).min(1),
});

export function useShareForm(attachment: Attachment, links: Link[]) {
  const { t } = useTranslation();
  const { socket, syncScheduler } = useAccount();
  const navigation = useAppNavigation();
  const showToast = useToast();
  // One id for every attempt, so that a retry skips the recipients who have the message.
  const [id] = useState(() => createUuid());
  const form = useForm({
    schema,
    initialValues: { body: '', linkIds: getInitialLinkIds(links) },
    async onSubmit({ body, linkIds }) {
      // The server must hold a round before it can be attached.
      await syncScheduler.syncNow();
      await Promise.all(
        omitRevokedLinkIds(linkIds, links).map(linkId =>
          socket.sendEvent(sendMessageEvent, { id, linkId, body, attachment }),
        ),
      );
      showToast({ message: t('chat.share.done') });
      navigation.goBack();
    },
  });
  useDiscardGuard(form.hasUnsavedChanges);
  const recipientCount = omitRevokedLinkIds(form.values.linkIds, links).length;
  return { form, recipientCount };
}
