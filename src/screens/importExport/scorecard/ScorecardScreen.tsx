import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { useLayoutSize } from '../../../components/useLayoutSize';
import type { RoundWithEnds } from '../../../data/rounds/roundQueries';
import { formatRoundTitle } from '../../../format/rounds';
import { RADIUS } from '../../../theme';
import { RoundLoader } from '../../rounds/RoundLoader';
import { ScorecardPicture } from './ScorecardPicture';
import { useShareScorecard } from './useShareScorecard';

export function ScorecardScreen() {
  return <RoundLoader component={Scorecard} />;
}

function Scorecard({ round, ends }: RoundWithEnds) {
  const { t } = useTranslation();
  const [size, handleLayout] = useLayoutSize();
  const { pictureRef, sharePicture } = useShareScorecard(round);
  return (
    <Screen
      title={t('importExport.scorecard.title')}
      footer={
        <Button
          label={t('importExport.scorecard.action')}
          onPress={sharePicture}
        />
      }
    >
      <View
        accessible
        role="img"
        aria-label={t('importExport.scorecard.label', {
          title: formatRoundTitle(round),
          total: round.total,
        })}
        style={styles.picture}
        onLayout={handleLayout}
      >
        {size && (
          <ScorecardPicture
            ref={pictureRef}
            round={round}
            ends={ends}
            width={size.width}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { minHeight: 1, borderRadius: RADIUS.default, overflow: 'hidden' },
});
