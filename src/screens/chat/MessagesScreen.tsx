import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useLinksQuery } from '../../data/links/linkQueries';
import { useAppNavigation } from '../../navigation/hooks';
import { EnterCodeButton } from '../links/EnterCodeButton';
import { PeerList } from '../links/PeerList';
import { ConversationRow } from './ConversationRow';

export function MessagesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen
      title={t('chat.title')}
      layout="fixed"
      headerActions={
        <IconButton
          icon={ShieldBan}
          label={t('links.revoked.title')}
          onPress={() => navigation.navigate('RevokedLinks')}
        />
      }
    >
      <QueryContent query={useLinksQuery()}>
        {links =>
          links.length === 0 ? (
            <EmptyState
              icon={MessageCircle}
              title={t('chat.empty.title')}
              message={t('chat.empty.message')}
            >
              <EnterCodeButton />
            </EmptyState>
          ) : (
            <PeerList
              links={links}
              renderLink={link => <ConversationRow link={link} />}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
