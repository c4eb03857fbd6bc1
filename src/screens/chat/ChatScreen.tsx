import ChartLine from 'lucide-react-native/icons/chart-line';
import Swords from 'lucide-react-native/icons/swords';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../navigation/hooks';
import { OpenChallenges } from '../friends/OpenChallenges';
import { LinkLoader, type LinkProps } from '../links/LinkLoader';
import { LinkMenuButton } from '../links/LinkMenuButton';
import { ChatComposer } from './ChatComposer';
import { MessageList } from './MessageList';

export function ChatScreen() {
  const { t } = useTranslation();
  return <LinkLoader title={t('chat.open')} component={Chat} />;
}

function Chat({ link }: LinkProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen
      title={link.peer.name}
      layout="fixed"
      headerActions={
        <>
          {link.peerRole === 'friend' && (
            <IconButton
              icon={Swords}
              label={t('friends.challenge')}
              onPress={() =>
                navigation.navigate('MatchSetup', {
                  opponentType: 'friend',
                  friendId: link.peer.id,
                })
              }
            />
          )}
          {link.peerRole === 'student' && (
            <IconButton
              icon={ChartLine}
              label={t('academy.student.open')}
              onPress={() =>
                navigation.navigate(
                  'Student',
                  { linkId: link.id },
                  { pop: true },
                )
              }
            />
          )}
          <LinkMenuButton link={link} />
        </>
      }
      footer={<ChatComposer link={link} />}
    >
      {link.peerRole === 'friend' && <OpenChallenges links={[link]} />}
      <MessageList link={link} />
    </Screen>
  );
}
