import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { stopLiveEvent } from '../../../../core/protocol/academy';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { useLinks } from '../../../data/links/linkQueries';
import { joinParts } from '../../../format/text';
import { useAppNavigation } from '../../../navigation/hooks';
import { useKeepAwake } from '../../../platform/useKeepAwake';
import { createThemedStyles, SPACING } from '../../../theme';
import { ChatComposer } from '../../chat/ChatComposer';
import { MessageList } from '../../chat/MessageList';
import { LinkLoader, type LinkProps } from '../../links/LinkLoader';
import { abbreviateName } from '../../links/linkText';
import { LiveSession } from './LiveSession';
import { useLiveEvent } from './useLiveEvent';

export function LiveScreen() {
  const { t } = useTranslation();
  useKeepAwake();
  return <LinkLoader title={t('academy.live.title')} component={LiveView} />;
}

function LiveView({ link }: LinkProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const sendLiveEvent = useLiveEvent();
  const liveLinks = useLinks('student').filter(
    ({ id, liveStatus }) => liveStatus || id === link.id,
  );

  async function stopSession() {
    await sendLiveEvent(stopLiveEvent, link.id);
    const nextLink = liveLinks.find(({ id }) => id !== link.id);
    if (nextLink) navigation.setParams({ linkId: nextLink.id });
    else navigation.goBack();
  }

  return (
    <Screen
      title={link.peer.name}
      layout="fixed"
      headerActions={
        <>
          <IconButton
            icon={UserPlus}
            label={t('academy.live.inviteAnother')}
            onPress={() => navigation.navigate('GoLive')}
          />
          {link.liveStatus && (
            <Button
              variant="text"
              label={t('academy.live.stop')}
              onPress={stopSession}
            />
          )}
        </>
      }
      footer={<ChatComposer link={link} />}
    >
      {liveLinks.length > 1 && (
        <View>
          <ScrollView horizontal showsHorizontalScrollIndicator={false}>
            <ChipRow role="radiogroup" aria-label={t('academy.students.title')}>
              {liveLinks.map(({ id, peer, unreadCount: count }) => (
                <Chip
                  key={id}
                  role="radio"
                  label={joinParts(
                    abbreviateName(peer.name),
                    count > 0 &&
                      id !== link.id &&
                      t('academy.live.unread', { count }),
                  )}
                  accessibleLabel={joinParts(
                    peer.name,
                    count > 0 && id !== link.id && t('chat.unread', { count }),
                  )}
                  isSelected={id === link.id}
                  onPress={() => navigation.setParams({ linkId: id })}
                />
              ))}
            </ChipRow>
          </ScrollView>
        </View>
      )}
      <View style={styles.session}>
        <ScrollView contentContainerStyle={styles.sessionContent}>
          <LiveSession link={link} />
        </ScrollView>
      </View>
      <View style={styles.chat}>
        <MessageList key={link.id} link={link} />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  session: { flex: 3 },
  // Keeps the face readable with the keyboard open; the session then scrolls.
  sessionContent: { flexGrow: 1, minHeight: 280, gap: SPACING.xs },
  chat: {
    flex: 1,
    marginTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
