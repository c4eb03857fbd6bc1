import type { LucideIcon } from 'lucide-react-native';
import Timer from 'lucide-react-native/icons/timer';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SECOND_MS } from '../../../../core/durations';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useAccount } from '../../../data/contexts';
import { formatCountdown } from '../../../format/countdown';
import { useStopwatch } from '../../../platform/useStopwatch';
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
  const { elapsedMs, startStopwatch } = useStopwatch(SECOND_MS);
  useEffect(() => startStopwatch(0), [startStopwatch]);

  return (
    <StatusWarning
      icon={Timer}
      message={t('matches.presence.opponentAway', {
        time: formatCountdown(Math.max(0, remainingMs - elapsedMs)),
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
  if (remainingMs !== null)
    return <AwayCountdown key={remainingMs} remainingMs={remainingMs} />;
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
