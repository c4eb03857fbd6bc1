import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SECOND_MS } from '../../../../core/durations';
import { Notice } from '../../../components/Notice';
import { useAccount } from '../../../data/contexts';
import { formatCountdown } from '../../../format/countdown';
import { usePlatform } from '../../../platform/PlatformContext';
import { formatOpponentName } from '../matchText';
import type { OwnMatch } from '../ownMatch';

interface CountdownProps {
  name: string;
  /** The time left when the server sent it, so the phone's clock need not be right. */
  remainingMs: number;
}

function AwayCountdown({ name, remainingMs }: CountdownProps) {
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
    <Notice
      tone="warning"
      message={t('matches.presence.opponentAway', {
        name,
        time: formatCountdown(displayedMs),
      })}
    />
  );
}

interface Props {
  match: OwnMatch;
}

/** Tells the archer that this phone is disconnected, or that the opponent is away. */
export function ConnectionNotice({ match }: Props) {
  const { t } = useTranslation();
  const { isConnected } = useStore(useAccount().socket.state);
  const remainingMs = match.remainingAwayMs.b;

  if (match.status === 'finished') return null;
  if (!isConnected) {
    return (
      <Notice
        tone="warning"
        message={t(
          match.status === 'live'
            ? 'matches.presence.disconnected'
            : 'common.needsConnection',
        )}
      />
    );
  }
  return (
    remainingMs !== null && (
      <AwayCountdown
        name={formatOpponentName(match)}
        remainingMs={remainingMs}
      />
    )
  );
}
