import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasInnerTen } from '../../../../core/matches';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { StatsLine } from '../../../components/StatsLine';
import { joinParts } from '../../../format/text';
import { SPACING } from '../../../theme';
import { formatMatchSettings } from '../matchText';
import type { OwnMatch } from '../ownMatch';
import { describePlay } from './commentary';
import { MatchStats } from './MatchStats';
import { PlayControls } from './PlayControls';
import { Scoreboard } from './Scoreboard';
import { MeasurementInput, MeasurementResult } from './ShootOffFaces';
import { TurnTable } from './TurnTable';
import { useMatchPlay } from './useMatchPlay';

interface Props {
  match: OwnMatch;
}

export function MatchPlayScreen({ match }: Props) {
  const { t } = useTranslation();
  const play = useMatchPlay(match);
  const { view, actions } = play;
  const { scoringSystem } = match.target;
  const { headline, detail } = describePlay(view);
  const isFinished = view.step === 'finished';
  const isMeasuring = view.step === 'entering' && play.phase === 'measurement';
  const shownTurn = view.match.turns[view.turnIndex];

  return (
    <Screen
      title={joinParts(
        t(`matches.titles.${match.opponentType}`),
        hasInnerTen(match.target) && t('rounds.setup.innerTen'),
      )}
      layout={isMeasuring ? 'fixed' : 'scroll'}
      headerActions={
        !isFinished && (
          <IconButton
            icon={Flag}
            label={actions.withdrawalLabel}
            onPress={actions.requestWithdrawal}
          />
        )
      }
      footer={<PlayControls {...play} />}
    >
      <Scoreboard {...view} />
      <View aria-live="polite" style={styles.commentary}>
        <AppText
          role="heading"
          variant={isFinished ? 'title' : 'heading'}
          color={view.match.winner === 'a' ? 'success' : 'text'}
          isCentered
        >
          {headline}
        </AppText>
        {detail !== undefined && <StatsLine parts={[detail]} />}
      </View>
      {isMeasuring ? (
        <MeasurementInput
          scoringSystem={scoringSystem}
          tiedArrows={view.arrows}
          draftArrows={play.draftArrows}
          onPlot={play.plotShootOffArrow}
        />
      ) : (
        <>
          {shownTurn?.kind === 'measurement' && (
            <MeasurementResult scoringSystem={scoringSystem} turn={shownTurn} />
          )}
          {isFinished && <MatchStats match={match} />}
          <TurnTable match={view.match} />
          <StatsLine parts={[formatMatchSettings(match)]} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  commentary: { gap: SPACING.xs, paddingVertical: SPACING.xs },
});
