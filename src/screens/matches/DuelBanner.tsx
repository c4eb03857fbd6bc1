import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/hooks';
import { ChallengeRow } from './ChallengeRow';
import { formatMatchScore, formatOpponentName } from './matchText';
import { isInvitation } from './ownMatch';
import { useOpenMatches } from './useOpenMatches';

/** Opens the live duel, whose absence timeout is running, or else the latest challenge. */
export function DuelBanner() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openMatches = useOpenMatches() ?? [];
  const liveDuel = openMatches.find(
    ({ status, opponentType }) =>
      status === 'live' && opponentType === 'friend',
  );
  const challenge = openMatches.find(isInvitation);

  if (!liveDuel) return challenge && <ChallengeRow match={challenge} />;
  return (
    <ListRow
      icon={Timer}
      title={t('matches.banner.title')}
      onPress={() => navigation.navigate('Match', { matchId: liveDuel.id })}
    >
      <AppText variant="caption" color="warning">
        {t('matches.banner.message', {
          score: formatMatchScore(liveDuel),
          name: formatOpponentName(liveDuel),
        })}
      </AppText>
    </ListRow>
  );
}
