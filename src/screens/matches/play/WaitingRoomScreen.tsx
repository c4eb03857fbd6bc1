import Swords from 'lucide-react-native/icons/swords';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { EqualColumns } from '../../../components/EqualColumns';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { StatsLine } from '../../../components/StatsLine';
import { useAccount } from '../../../data/contexts';
import { usePlatform } from '../../../platform/PlatformContext';
import { createThemedStyles, RADIUS, SPACING } from '../../../theme';
import { formatMatchSettings } from '../matchText';
import type { OwnMatch } from '../ownMatch';
import { useMatchActions } from './useMatchActions';

interface Props {
  match: OwnMatch;
}

export function WaitingRoomScreen({ match }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { shareText } = usePlatform();
  const { isConnected } = useStore(useAccount().socket.state);
  const { closeRoom, acceptInvitation } = useMatchActions(match);
  const {
    roomCode: code,
    names: { b: name },
  } = match;
  const role = match.isHost ? 'host' : 'guest';
  const settingsLine = (
    <StatsLine parts={[formatMatchSettings(match)]} color="text" />
  );

  return (
    <Screen
      title={t('matches.titles.friend')}
      footer={
        <EqualColumns>
          <Button
            variant="secondary"
            label={t(`matches.room.${role}.close`)}
            onPress={closeRoom}
          />
          {role === 'guest' && (
            <Button
              label={t('matches.room.accept')}
              onPress={acceptInvitation}
            />
          )}
          {!name && (
            <Button
              label={t('matches.room.share')}
              onPress={() =>
                shareText(t('matches.room.shareMessage', { code }))
              }
            />
          )}
        </EqualColumns>
      }
    >
      {!isConnected && (
        <Notice tone="warning" message={t('common.needsConnection')} />
      )}
      {name ? (
        <EmptyState
          icon={Swords}
          title={t(`matches.room.${role}.title`, { name })}
          message={t(`matches.room.${role}.message`)}
        >
          {settingsLine}
        </EmptyState>
      ) : (
        <EmptyState
          picture={
            <View style={styles.codePanel}>
              <AppText
                variant="total"
                selectable
                maxFontSizeMultiplier={1.1}
                style={styles.code}
              >
                {code}
              </AppText>
            </View>
          }
          title={t('matches.room.waitingTitle')}
          message={t('matches.room.waitingMessage')}
        >
          {settingsLine}
        </EmptyState>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  codePanel: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: SPACING.xl,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.default,
    backgroundColor: colors.surface,
  },
  code: { letterSpacing: 6 },
}));
