import { uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  calculateGrouping,
  hasPosition,
  type ScorecardRow,
} from '../../../core/scoring';
import { useProfile } from '../../data/contexts';
import { formatGrouping, formatStageDistances } from '../../format/rounds';
import { SPACING } from '../../theme';
import { Chip } from '../Chip';
import { ChipRow, LayerChips } from '../ChipRow';
import { ArrowLayer } from '../face/ArrowLayer';
import { createFittedViewport } from '../face/faceViewport';
import { GroupLayer } from '../face/GroupLayer';
import { TargetFace } from '../face/TargetFace';
import { PicturePanel } from '../PicturePanel';
import { StatsLine } from '../StatsLine';

interface Props {
  rows: readonly ScorecardRow[];
}

/** The plotted arrows of a round, one distance at a time. Renders nothing if none was plotted. */
export function GroupingChart({ rows }: Props) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const [layers, setLayers] = useState({
    arrows: true,
    group: true,
    zoom: false,
  });
  const [selectedStageIndex, setSelectedStageIndex] = useState<number | null>(
    null,
  );

  const stageRows = uniqBy(
    rows.filter(row => row.arrows.some(hasPosition)),
    row => row.stageIndex,
  );
  const shownRow =
    stageRows.find(row => row.stageIndex === selectedStageIndex) ??
    stageRows[0];
  if (!shownRow) return null;

  const { stage, stageIndex } = shownRow;
  const arrows = rows
    .filter(row => row.stageIndex === stageIndex)
    .flatMap(row => row.arrows.filter(hasPosition));
  const grouping = calculateGrouping(arrows);

  return (
    <View style={styles.chart}>
      {stageRows.length > 1 && (
        <ChipRow
          role="radiogroup"
          aria-label={t('rounds.setup.distance')}
          isCentered
        >
          {stageRows.map(row => (
            <Chip
              key={row.stageIndex}
              role="radio"
              label={
                formatStageDistances([row.stage]) ?? String(row.stageIndex + 1)
              }
              isSelected={row === shownRow}
              onPress={() => setSelectedStageIndex(row.stageIndex)}
            />
          ))}
        </ChipRow>
      )}
      <PicturePanel label={t('rounds.summary.groupingChart')} aspectRatio={1.2}>
        {size => (
          <TargetFace
            scoringSystem={stage.scoringSystem}
            viewport={createFittedViewport(size, {
              ...stage,
              arrows,
              isZoomed: layers.zoom,
            })}
          >
            {layers.arrows && <ArrowLayer arrows={arrows} variant="small" />}
            {layers.group && grouping && <GroupLayer grouping={grouping} />}
          </TargetFace>
        )}
      </PicturePanel>
      <LayerChips
        layers={layers}
        getLayerLabel={layer => t(`rounds.layers.${layer}`)}
        onChange={setLayers}
      />
      <StatsLine
        parts={[
          t('rounds.arrowCount', { count: arrows.length }),
          grouping && formatGrouping(grouping, stage, units),
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
});
