import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { MAX_MESSAGE_LENGTH } from '../../../core/protocol/chat';
import { MessageComposer } from '../../components/chat/MessageComposer';
import { StatsLine } from '../../components/StatsLine';
import { useAccount } from '../../data/contexts';
import type { LinkProps } from '../links/LinkLoader';
import { useComposer } from './useComposer';

export function ChatComposer({ link }: LinkProps) {
  const { t } = useTranslation();
  const { isConnected } = useStore(useAccount().socket.state);
  const composer = useComposer(link.id);
  return (
    <>
      {!isConnected && (
        <StatsLine color="warning" parts={[t('common.needsConnection')]} />
      )}
      <MessageComposer
        {...composer}
        placeholder={t('chat.placeholder')}
        maxLength={MAX_MESSAGE_LENGTH}
      />
    </>
  );
}
