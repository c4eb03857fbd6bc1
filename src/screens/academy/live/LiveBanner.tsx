import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { stopLiveEvent } from '../../../../core/protocol/academy';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { useLinks } from '../../../data/links/linkQueries';
import { createThemedStyles, RADIUS, SPACING } from '../../../theme';
import { ChatButton } from '../../chat/ChatButton';
import { useLiveEvent } from './useLiveEvent';

/** Tells the student which coaches are watching. */
export function LiveBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const sendLiveEvent = useLiveEvent();

  return useLinks('coach')
    .filter(link => link.liveStatus === 'live')
    .map(link => (
      <View key={link.id} style={styles.banner}>
        <Icon icon={Radio} color="error" />
        <View accessible style={styles.texts}>
          <AppText variant="chip" numberOfLines={1}>
            {link.peer.name}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {t('academy.live.watching')}
          </AppText>
        </View>
        <ChatButton link={link} />
        <Button
          variant="text"
          label={t('academy.live.stop')}
          onPress={() => sendLiveEvent(stopLiveEvent, link.id)}
        />
      </View>
    ));
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.default,
    borderWidth: 1,
    borderColor: colors.error,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
