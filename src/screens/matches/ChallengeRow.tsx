import Swords from 'lucide-react-native/icons/swords';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/hooks';
import { formatMatchSettings, formatOpponentName } from './matchText';
import type { OwnMatch } from './ownMatch';

export function ChallengeRow({ match }: { match: OwnMatch }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Swords}
      title={t('matches.room.guest.title', { name: formatOpponentName(match) })}
      subtitle={formatMatchSettings(match)}
      onPress={() => navigation.navigate('Match', { matchId: match.id })}
    />
  );
}
