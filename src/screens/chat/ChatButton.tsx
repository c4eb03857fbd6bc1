import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/hooks';
import type { LinkProps } from '../links/LinkLoader';
import { UnreadButton } from './UnreadButton';

export function ChatButton({ link }: LinkProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <UnreadButton
      label={t('chat.open')}
      unreadCount={link.unreadCount}
      onPress={() => navigation.navigate('Chat', { linkId: link.id })}
    />
  );
}
