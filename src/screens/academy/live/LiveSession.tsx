import Hourglass from 'lucide-react-native/icons/hourglass';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { inviteLiveEvent } from '../../../../core/protocol/academy';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryContent } from '../../../components/QueryContent';
import type { LinkProps } from '../../links/LinkLoader';
import { LiveRound } from './LiveRound';
import { useLiveEvent } from './useLiveEvent';
import { useLiveState } from './useLiveState';

/** The student's round, or why the coach cannot see one. */
export function LiveSession({ link }: LinkProps) {
  const { t } = useTranslation();
  const sendLiveEvent = useLiveEvent();
  const { name } = link.peer;

  if (link.liveStatus === 'live')
    return <AcceptedSession key={link.id} link={link} />;
  if (link.liveStatus === 'invited') {
    return (
      <EmptyState
        icon={Hourglass}
        title={t('academy.live.invitedTitle', { name })}
        message={t('academy.live.invitedMessage')}
      />
    );
  }
  return (
    <EmptyState
      title={t('academy.live.endedTitle', { name })}
      message={t('academy.live.endedMessage')}
    >
      <Button
        variant="secondary"
        label={t('academy.live.inviteAgain')}
        onPress={() => sendLiveEvent(inviteLiveEvent, link.id)}
      />
    </EmptyState>
  );
}

function AcceptedSession({ link }: LinkProps) {
  const { t } = useTranslation();
  return (
    <QueryContent query={useLiveState(link.id)}>
      {({ scoredRound }) =>
        scoredRound ? (
          <LiveRound {...scoredRound} />
        ) : (
          <EmptyState
            icon={Radio}
            title={t('academy.live.noRoundTitle', { name: link.peer.name })}
            message={t('academy.live.noRoundMessage')}
          />
        )
      }
    </QueryContent>
  );
}
