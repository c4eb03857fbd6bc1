import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { MenuButton } from '../../components/MenuButton';
import { Screen } from '../../components/Screen';
import { TotalFigure } from '../../components/TotalFigure';
import type { RoundWithEnds } from '../../data/rounds/roundQueries';
import { formatArrowProgress, formatRoundTitle } from '../../format/rounds';
import { MIN_TOUCH_SIZE } from '../../theme';
import { LiveBanner } from '../academy/live/LiveBanner';
import { RoundLoader } from '../rounds/RoundLoader';
import { ArrowSheet } from './ArrowSheet';
import { FaceInput } from './FaceInput';
import { KeypadInput } from './KeypadInput';
import { RunningFigures } from './RunningFigures';
import { ScoringActions } from './ScoringActions';
import { formatProgressWithXCount } from './scoringText';
import { SightAdviceButton } from './SightAdviceButton';
import { useScoring } from './useScoring';

const INPUT_ICONS = { face: Target, keypad: Grid3x3 };

export function ScoringScreen() {
  return <RoundLoader component={RoundScoring} />;
}

function RoundScoring(props: RoundWithEnds) {
  const { t } = useTranslation();
  const scoring = useScoring(props);
  const { round, editor, sight, input, otherInput, switchInput, openMenu } =
    scoring;
  const { selection } = editor;

  return (
    <Screen
      title={formatRoundTitle(round)}
      layout="fixed"
      headerActions={
        <>
          <IconButton
            icon={INPUT_ICONS[otherInput]}
            label={t(`scoring.switchInput.${otherInput}`)}
            onPress={switchInput}
          />
          <MenuButton onPress={openMenu} />
        </>
      }
      footer={<ScoringActions {...scoring} />}
    >
      <LiveBanner />
      <View style={[styles.totals, sight.advice && styles.totalsWithAdvice]}>
        <TotalFigure
          value={round.total}
          suffix={
            sight.advice
              ? formatProgressWithXCount(round)
              : formatArrowProgress(round)
          }
        />
        {sight.advice ? (
          <SightAdviceButton
            advice={sight.advice}
            bowType={sight.bowType}
            onPress={sight.explainAdvice}
          />
        ) : (
          <RunningFigures round={round} />
        )}
      </View>
      {input === 'face' ? (
        <FaceInput {...scoring} />
      ) : (
        <KeypadInput {...scoring} />
      )}
      {selection && !selection.row.duplicate && !editor.isMoving && (
        <ArrowSheet
          editor={editor}
          selection={selection}
          canMove={input === 'face'}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // As tall as the advice button, so that the face does not move when advice appears.
  totals: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  totalsWithAdvice: { flexWrap: 'nowrap', alignItems: 'flex-start' },
});
