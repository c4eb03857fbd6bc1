import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mapSides } from '../../../../core/matches';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FaceThumbnail } from '../../../components/face/FaceThumbnail';
import { SPACING } from '../../../theme';

const FACE_DIAMETER = 72;

export function DuelIntro() {
  const { t } = useTranslation();
  const names = { a: t('matches.you'), b: t('matches.lobby.friend') };
  const archers = mapSides(side => (
    <View style={styles.column}>
      <FaceThumbnail scoringSystem="10_zone" diameter={FACE_DIAMETER} />
      <AppText variant="button" isCentered>
        {names[side]}
      </AppText>
    </View>
  ));

  return (
    <Card>
      <View style={styles.row}>
        {archers.a}
        <View style={styles.column}>
          <AppText variant="total" color="accent" isCentered>
            {t('matches.lobby.versus')}
          </AppText>
          <AppText variant="caption" color="mutedText" isCentered>
            {t('matches.lobby.tagline')}
          </AppText>
        </View>
        {archers.b}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
});
