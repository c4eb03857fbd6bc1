import Swords from 'lucide-react-native/icons/swords';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { joinParts } from '../../format/text';
import { useAppNavigation } from '../../navigation/hooks';
import { PremiumLabel } from '../premium/PremiumLabel';
import {
  formatMatchScore,
  formatMatchStatus,
  formatMatchTitle,
} from './matchText';
import { useOpenMatches } from './useOpenMatches';

const CARDS = [
  { opponentType: 'ai', routeName: 'Arena', icon: Swords },
  { opponentType: 'friend', routeName: 'Duel', icon: Users },
] as const;

export function MatchCards() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openMatches = useOpenMatches();

  return CARDS.map(({ opponentType, routeName, icon }) => {
    const match = openMatches?.find(
      candidate => candidate.opponentType === opponentType,
    );
    return (
      <Card
        key={opponentType}
        title={t(`matches.titles.${opponentType}`)}
        leading={<Icon icon={icon} color="accent" size={28} />}
        onPress={() => navigation.navigate(routeName)}
      >
        <AppText variant="stats" color={match ? 'warning' : 'mutedText'}>
          {match
            ? joinParts(
                formatMatchStatus(match),
                formatMatchTitle(match),
                match.status === 'live' && formatMatchScore(match),
              )
            : t(`matches.taglines.${opponentType}`)}
        </AppText>
        {opponentType === 'ai' && <PremiumLabel />}
      </Card>
    );
  });
}
