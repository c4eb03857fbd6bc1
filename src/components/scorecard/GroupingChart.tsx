import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateGrouping } from '../../../core/scoring';
import {
  calculateBiasEvidence,
  type PlottedGroup,
} from '../../../core/statistics';
import { useProfile } from '../../data/contexts';
import { formatGrouping, formatGroupSize } from '../../format/groups';
import { formatFaceSizes, formatStageDistances } from '../../format/rounds';
import { joinDistinctParts } from '../../format/text';
import { SPACING } from '../../theme';
import { ChoiceChips, LayerChips } from '../ChipRow';
import { PicturePanel } from '../PicturePanel';
import { StatsLine } from '../StatsLine';
import { GroupPicture, needsHeatMap } from './GroupPicture';

interface Props {
  groups: readonly PlottedGroup[];
  isInitiallyZoomed?: boolean;
}

/** Plotted arrows, one distance at a time. Renders nothing without `groups`. */
export function GroupingChart({ groups, isInitiallyZoomed = false }: Props) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const [layers, setLayers] = useState({
    arrows: true,
    group: true,
    zoom: isInitiallyZoomed,
  });
  const [selectedIndex, setSelectedIndex] = useState(0);
  const group = groups[selectedIndex] ?? groups[0];
  const { grouping, evidence } = useMemo(() => {
    const arrows = group?.arrows ?? [];
    return {
      grouping: calculateGrouping(arrows),
      evidence: calculateBiasEvidence(arrows),
    };
  }, [group]);
  if (!group) return null;

  const { stage, arrows, fit } = group;
  const groupLabels = joinDistinctParts(
    groups.map(({ stage: groupStage }) => [
      formatStageDistances([groupStage]),
      formatFaceSizes([groupStage]),
      t(`rounds.scoringSystems.${groupStage.scoringSystem}`),
    ]),
  );

  return (
    <View style={styles.chart}>
      {groups.length > 1 && (
        <ChoiceChips
          label={t('rounds.setup.distance')}
          options={[...groups.keys()]}
          value={groups.indexOf(group)}
          getOptionLabel={index => groupLabels[index] ?? ''}
          isCentered
          onChange={setSelectedIndex}
        />
      )}
      <PicturePanel label={t('rounds.summary.groupingChart')} aspectRatio={1.2}>
        {size => (
          <GroupPicture
            size={size}
            group={group}
            grouping={grouping}
            layers={layers}
          />
        )}
      </PicturePanel>
      <LayerChips
        layers={layers}
        getLayerLabel={layer =>
          layer === 'arrows' && needsHeatMap(group)
            ? t('rounds.layers.heatMap')
            : t(`rounds.layers.${layer}`)
        }
        onChange={setLayers}
      />
      <StatsLine
        parts={[
          t('rounds.arrowCount', { count: arrows.length }),
          fit && formatGroupSize(fit, stage, units),
        ]}
      />
      {grouping && (
        <StatsLine
          parts={[
            formatGrouping(grouping, stage, {
              units,
              isBiasSignificant: evidence?.isSignificant ?? false,
            }),
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
});
