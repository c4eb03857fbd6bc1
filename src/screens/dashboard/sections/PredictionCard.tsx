import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BowType } from '../../../../core/protocol/entities/profile';
import {
  findCatalogueRound,
  getMaxScore,
  ROUND_CATALOGUE,
} from '../../../../core/scoring';
import { predictScore } from '../../../../core/statistics';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { SPACING } from '../../../theme';
import { SectionCard } from './SectionCard';

const FORMAT_IDS_BY_BOW_TYPE: Record<BowType, string[]> = {
  recurve: ['wa18', 'portsmouth', 'wa720_70', 'wa1440_70'],
  compound: ['wa18_compound', 'vegas_300', 'wa720_50_c', 'wa1440_70'],
  barebow: ['wa18', 'portsmouth', 'wa720_50_b', 'national'],
};

interface Props {
  handicap: number;
  bowType: BowType;
  onShowAll?(handicap: number): void;
}

export function PredictionCard({ handicap, bowType, onShowAll }: Props) {
  const { t } = useTranslation();
  const rounds = FORMAT_IDS_BY_BOW_TYPE[bowType].flatMap(
    formatId => findCatalogueRound(formatId) ?? [],
  );

  return (
    <SectionCard
      title={t('dashboard.predictions.title')}
      subtitle={t('dashboard.predictions.subtitle', { handicap })}
    >
      {rounds.map(({ formatId, name, stages }) => (
        <View key={formatId} accessible style={styles.row}>
          <AppText style={styles.name}>{name}</AppText>
          <AppText variant="number">{predictScore(formatId, handicap)}</AppText>
          <AppText variant="stats" color="mutedText" style={styles.maxScore}>
            {t('rounds.outOf', { max: getMaxScore(stages) })}
          </AppText>
        </View>
      ))}
      {onShowAll && (
        <Button
          variant="secondary"
          label={t('dashboard.predictions.showAll', {
            count: ROUND_CATALOGUE.length,
          })}
          onPress={() => onShowAll(handicap)}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  name: { flex: 1 },
  maxScore: { minWidth: 48 },
});
