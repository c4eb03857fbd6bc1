import type { Link } from '../../../core/protocol/links';
import { ChallengeRow } from '../matches/ChallengeRow';
import { useOpenMatches } from '../matches/useOpenMatches';

/** The latest unanswered challenge from the peer of each of `links`. */
export function OpenChallenges({ links }: { links: Link[] }) {
  const openMatches = useOpenMatches();

  return links.map(({ peer }) => {
    const match = openMatches?.find(
      ({ status, hostId }) => status === 'waiting' && hostId === peer.id,
    );
    return match && <ChallengeRow key={peer.id} match={match} />;
  });
}
