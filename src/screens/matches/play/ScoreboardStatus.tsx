import type { LucideIcon } from 'lucide-react-native';
import Timer from 'lucide-react-native/icons/timer';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SECOND_MS } from '../../../../core/durations';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useAccount } from '../../../data/contexts';
import { formatCountdown } from '../../../format/countdown';
import { usePlatform } from '../../../platform/PlatformContext';
import { SPACING } from '../../../theme';
import type { OwnMatch } from '../ownMatch';

interface WarningProps {
  icon: LucideIcon;
  message: string;
}

function StatusWarning({ icon, message }: WarningProps) {
  return (
    <View style={styles.warning}>
      <Icon icon={icon} color="warning" size={14} />
      <AppText variant="chip" color="warning" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

interface CountdownProps {
  /** The time left when the server sent it, so the phone's clock need not be right. */
  remainingMs: number;
}

function AwayCountdown({ remainingMs }: CountdownProps) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const [displayedMs, setDisplayedMs] = useState(remainingMs);

  useEffect(() => {
    const deadlineMs = clock.getNow().getTime() + remainingMs;
    setDisplayedMs(remainingMs);
    const timer = setInterval(
      () => setDisplayedMs(Math.max(0, deadlineMs - clock.getNow().getTime())),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, [clock, remainingMs]);

  return (
    <StatusWarning
      icon={Timer}
      message={t('matches.presence.opponentAway', {
        time: formatCountdown(displayedMs),
      })}
    />
  );
}

interface Props {
  match: OwnMatch;
}

/** The label of the score column. A presence warning replaces it, so the layout does not shift. */
export function ScoreboardStatus({ match }: Props) {
  const { t } = useTranslation();
  const { isConnected } = useStore(useAccount().socket.state);
  const remainingMs = match.remainingAwayMs.b;

  if (!isConnected && match.status !== 'finished') {
    return (
      <StatusWarning
        icon={WifiOff}
        message={t('matches.presence.disconnected')}
      />
    );
  }
  if (remainingMs !== null) return <AwayCountdown remainingMs={remainingMs} />;
  return (
    <AppText variant="chip" color="mutedText">
      {t(`matches.board.${match.format === 'sets' ? 'setPoints' : 'total'}`)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  message: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
