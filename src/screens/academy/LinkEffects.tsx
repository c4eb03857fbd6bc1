import { useLinks } from '../../data/links/linkQueries';
import { useOpenAssignmentSync } from '../../data/links/openAssignments';
import { useLinkEvents } from '../../data/links/useLinkEvents';
import { LiveInvitation } from './live/LiveInvitation';
import { useImmediateSync } from './live/useImmediateSync';

/** Follows the account's links on every screen, and shows a coach's invitation to go live. */
export function LinkEffects() {
  const coachLinks = useLinks('coach');
  const invitation = coachLinks.find(link => link.liveStatus === 'invited');
  useOpenAssignmentSync();
  useLinkEvents();
  useImmediateSync(coachLinks.some(link => link.liveStatus === 'live'));
  return invitation && <LiveInvitation key={invitation.id} link={invitation} />;
}
