import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  acceptLiveEvent,
  stopLiveEvent,
} from '../../../../core/protocol/academy';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { reportUnexpectedError } from '../../../crashReporting';
import type { LinkProps } from '../../links/LinkLoader';
import { useLiveEvent } from './useLiveEvent';

export function LiveInvitation({ link }: LinkProps) {
  const { t } = useTranslation();
  const sendLiveEvent = useLiveEvent();
  const [isDeclined, setIsDeclined] = useState(false);

  // Offline, the sheet still closes, and the invitation expires on the server.
  function declineInvitation() {
    setIsDeclined(true);
    sendLiveEvent(stopLiveEvent, link.id).catch(reportUnexpectedError);
  }

  if (isDeclined) return null;
  return (
    <Sheet
      title={t('academy.live.invitationTitle', { name: link.peer.name })}
      onClose={declineInvitation}
    >
      <AppText color="mutedText" isCentered>
        {t('academy.live.invitationMessage')}
      </AppText>
      <Button
        label={t('academy.live.accept')}
        onPress={() => sendLiveEvent(acceptLiveEvent, link.id)}
      />
      <Button
        variant="secondary"
        label={t('academy.live.decline')}
        onPress={declineInvitation}
      />
    </Sheet>
  );
}
