import Swords from 'lucide-react-native/icons/swords';
import { useTranslation } from 'react-i18next';
import type { Link } from '../../../core/protocol/links';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/hooks';
import { formatMatchSettings } from '../matches/matchText';
import { useOpenMatches } from '../matches/useOpenMatches';

/** The latest unanswered challenge from the peer of each of `links`. */
export function OpenChallenges({ links }: { links: Link[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openMatches = useOpenMatches();

  return links.map(({ peer: { id, name } }) => {
    const match = openMatches?.find(
      ({ status, hostId }) => status === 'waiting' && hostId === id,
    );
    return (
      match && (
        <ListRow
          key={id}
          icon={Swords}
          title={t('matches.room.guest.title', { name })}
          subtitle={formatMatchSettings(match)}
          onPress={() => navigation.navigate('Match', { matchId: match.id })}
        />
      )
    );
  });
}
