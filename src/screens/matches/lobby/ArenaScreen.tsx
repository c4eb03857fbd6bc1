import Bot from 'lucide-react-native/icons/bot';
import { useTranslation } from 'react-i18next';
import { getArenaRatingEndpoint } from '../../../../core/protocol/matches';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { TotalFigure } from '../../../components/TotalFigure';
import { useApiQuery } from '../../../data/useApiQuery';
import { LobbyScreen } from './LobbyScreen';

export function ArenaScreen() {
  const { t } = useTranslation();
  const { data: opponent } = useApiQuery(getArenaRatingEndpoint, {});

  return (
    <LobbyScreen opponentType="ai">
      {opponent && (
        <Card leading={<Icon icon={Bot} color="accent" size={48} />}>
          <AppText variant="stats" color="mutedText">
            {t('matches.arena.opponentTitle')}
          </AppText>
          <TotalFigure
            value={opponent.rating.toFixed(2)}
            suffix={t('matches.arena.perArrow')}
          />
          <AppText variant="caption" color="mutedText">
            {opponent.missingRoundCount > 0
              ? t('matches.arena.ratedByLevel', {
                  count: opponent.missingRoundCount,
                })
              : t('matches.arena.ratedByRounds')}
          </AppText>
        </Card>
      )}
    </LobbyScreen>
  );
}
