import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScoredRound } from '../../../../core/protocol/archers';
import {
  buildScorecard,
  calculateGrouping,
  hasPosition,
  type ScorecardRow,
} from '../../../../core/scoring';
import { isEndBiasSignificant } from '../../../../core/statistics';
import { AppText } from '../../../components/AppText';
import { ArrowLayer } from '../../../components/face/ArrowLayer';
import { createFittedViewport } from '../../../components/face/faceViewport';
import { GroupLayer } from '../../../components/face/GroupLayer';
import { TargetFace } from '../../../components/face/TargetFace';
import { PicturePanel } from '../../../components/PicturePanel';
import { EndArrows } from '../../../components/scorecard/EndArrows';
import { ScorecardLine } from '../../../components/scorecard/ScorecardLine';
import { StatsLine } from '../../../components/StatsLine';
import { TotalFigure } from '../../../components/TotalFigure';
import { useProfile } from '../../../data/contexts';
import { formatGrouping } from '../../../format/groups';
import { formatArrowProgress } from '../../../format/rounds';

const MAX_LISTED_END_COUNT = 24;

/** The student's total and latest end. Keypad arrows have no positions, so their ends are listed. */
export function LiveRound({ round, ends }: ScoredRound) {
  const { t } = useTranslation();
  const { rows } = buildScorecard(round.stages, ends);
  const row = rows.filter(({ arrows }) => arrows.length > 0).at(-1) ?? rows[0];
  if (!row) return null;
  const isPlotted =
    row.arrows.length > 0
      ? row.arrows.some(hasPosition)
      : round.input === 'face';

  return (
    <>
      <View style={styles.totals}>
        <TotalFigure value={round.total} suffix={formatArrowProgress(round)} />
        <AppText variant="stats" color="mutedText">
          {t('academy.live.endTotal', { end: row.endNumber, total: row.total })}
        </AppText>
      </View>
      {isPlotted ? (
        <PlottedEnd round={round} rows={rows} row={row} />
      ) : (
        <View>
          {rows
            .slice(0, row.rowIndex + 1)
            .slice(-MAX_LISTED_END_COUNT)
            .reverse()
            .map(listedRow => (
              <ScorecardLine
                key={listedRow.rowIndex}
                row={listedRow}
                heading={null}
              />
            ))}
        </View>
      )}
    </>
  );
}

interface PlottedEndProps extends Pick<ScoredRound, 'round'> {
  rows: ScorecardRow[];
  row: ScorecardRow;
}

/** `row` on the face, over the earlier ends of its distance. */
function PlottedEnd({ round, rows, row }: PlottedEndProps) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const { stage, stageIndex, arrows } = row;
  const { scoringSystem } = stage;
  const stageArrows = rows
    .filter(other => other.stageIndex === stageIndex)
    .flatMap(other => other.arrows);
  const grouping = calculateGrouping(arrows);
  const isBiasSignificant = isEndBiasSignificant(
    rows.slice(0, row.endNumber),
    round.sightMoveArrowCounts,
  );
  const groupText = grouping
    ? formatGrouping(grouping, stage, { units, isBiasSignificant })
    : t(
        `academy.live.${arrows.every(hasPosition) ? 'needsArrows' : 'notPlotted'}`,
      );

  return (
    <>
      <PicturePanel label={t('academy.live.face')}>
        {size => (
          <TargetFace
            scoringSystem={scoringSystem}
            viewport={createFittedViewport(size, {
              scoringSystem,
              arrows: stageArrows,
              isZoomed: true,
            })}
          >
            <ArrowLayer arrows={stageArrows} variant="faded" />
            {grouping && <GroupLayer grouping={grouping} />}
            <ArrowLayer arrows={arrows} />
          </TargetFace>
        )}
      </PicturePanel>
      <View style={styles.arrows}>
        <EndArrows row={row} badgeSize={34} />
      </View>
      <StatsLine parts={[groupText]} />
      {grouping?.biasDirection && (
        <AppText
          variant="caption"
          color={isBiasSignificant ? 'warning' : 'mutedText'}
          isCentered
        >
          {t(
            `academy.live.biasNotes.${isBiasSignificant ? 'significant' : 'insignificant'}`,
          )}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  arrows: { flexDirection: 'row', justifyContent: 'center' },
});
