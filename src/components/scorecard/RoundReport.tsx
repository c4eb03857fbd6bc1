import { useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Round } from '../../../core/protocol/entities/round';
import {
  buildScorecard,
  calculateAverageArrow,
  getMaxArrowValue,
  SCORING_RINGS,
  type ScoredEnd,
} from '../../../core/scoring';
import {
  calculateRoundHandicap,
  listPlottedGroups,
} from '../../../core/statistics';
import { formatDate } from '../../format/dates';
import {
  formatFaceSizes,
  formatStageDistances,
  formatTotalSuffix,
} from '../../format/rounds';
import { joinParts } from '../../format/text';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Glossary } from '../glossary/Glossary';
import { GROUP_TERMS } from '../glossary/glossaryTerms';
import { InfoButton } from '../InfoButton';
import { StatTiles } from '../StatTiles';
import { TotalFigure } from '../TotalFigure';
import { GroupingChart } from './GroupingChart';
import { ScorecardList } from './ScorecardList';

interface Props extends PropsWithChildren {
  round: Round;
  ends: readonly ScoredEnd[];
  setupName?: string;
}

/** A read-only round: total, grouping chart, figures and per-end table. `children` follow the total. */
export function RoundReport({ round, ends, setupName, children }: Props) {
  const { t } = useTranslation();
  const rows = useMemo(
    () =>
      buildScorecard(round.stages, ends).rows.filter(
        row => row.arrows.length > 0,
      ),
    [round.stages, ends],
  );
  const groups = useMemo(() => listPlottedGroups(rows), [rows]);
  const handicap = calculateRoundHandicap(round);
  const { scoringSystem } = round.stages[0];
  const hasXRing = SCORING_RINGS[scoringSystem].some(ring => ring.isX);
  const maxValue = getMaxArrowValue(scoringSystem);
  const topArrows = rows
    .flatMap(row => row.arrows)
    .filter(({ value }) => value === maxValue);

  return (
    <ScorecardList
      round={round}
      rows={rows}
      ListHeaderComponent={
        <View style={styles.header}>
          <View>
            <View style={styles.totals}>
              <TotalFigure
                value={round.total}
                suffix={formatTotalSuffix(round)}
              />
              {handicap !== null && (
                <InfoButton label={t('rounds.summary.handicap', { handicap })}>
                  <AppText color="mutedText" isCentered>
                    {t('rounds.summary.handicapExplanation')}
                  </AppText>
                </InfoButton>
              )}
            </View>
            <AppText variant="caption" color="mutedText">
              {joinParts(
                formatDate(round.startedAt),
                formatStageDistances(round.stages),
                formatFaceSizes(round.stages),
                t(
                  round.isIndoor
                    ? 'rounds.locations.indoor'
                    : 'rounds.locations.outdoor',
                ),
                setupName,
              )}
            </AppText>
          </View>
          {children}
          <GroupingChart groups={groups} />
          <StatTiles
            stats={[
              {
                label: t('rounds.summary.average'),
                value: (calculateAverageArrow(round) ?? 0).toFixed(2),
              },
              { label: t('rounds.summary.hits'), value: round.hitCount },
              {
                label: hasXRing
                  ? t('rounds.summary.tensAndXs')
                  : t('rounds.summary.topValues', { value: maxValue }),
                value: topArrows.length,
              },
              hasXRing && {
                label: t('rounds.summary.xs'),
                value: round.xCount,
              },
            ]}
          />
          {groups.length > 0 && (
            <InfoButton label={t('glossary.title')}>
              <Glossary terms={[...GROUP_TERMS, 'groupSize', 'xAndMiss']} />
            </InfoButton>
          )}
          {round.notes !== '' && (
            <Card title={t('rounds.summary.notes')}>
              <AppText>{round.notes}</AppText>
            </Card>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
