import { sumBy } from 'es-toolkit';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useLinks } from '../../data/links/linkQueries';
import { useAppNavigation } from '../../navigation/hooks';
import { UnreadButton } from '../chat/UnreadButton';

export function HomeHeaderActions() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const links = useLinks();
  return (
    <>
      <IconButton
        icon={Users}
        label={t('friends.title')}
        onPress={() => navigation.navigate('Friends')}
      />
      <UnreadButton
        label={t('chat.title')}
        unreadCount={sumBy(links, link => link.unreadCount)}
        onPress={() => navigation.navigate('Messages')}
      />
    </>
  );
}
