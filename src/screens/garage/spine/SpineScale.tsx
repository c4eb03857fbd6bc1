import { scaleLinear } from 'd3-scale';
import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { G, Path, Rect, Text } from 'react-native-svg';
import type { SpineRange } from '../../../../core/equipment';
import { OVERLAY_COLORS, useTheme } from '../../../theme';
import { ArrowShape } from '../drawings/ArrowShape';
import { Drawing, DRAWING_WIDTH } from '../drawings/Drawing';

const LEFT = 20;
const RIGHT = DRAWING_WIDTH - LEFT;
const AXIS_Y = 88;
const MARKER_LABEL_HALF_WIDTH = 34;
/** The scale extends by this factor beyond the values that it shows. */
const MARGIN_FACTOR = 1.3;
/** Sets the scale while there is no suggestion. */
const TYPICAL_RANGE = { minSpine: 450, maxSpine: 800 };

interface Props {
  range: SpineRange | null;
  ownSpine: number | null;
}

export function SpineScale({ range, ownSpine }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { minSpine, maxSpine } = range ?? TYPICAL_RANGE;
  const scaleX = scaleLinear(
    [
      Math.min(minSpine, ownSpine ?? minSpine) / MARGIN_FACTOR,
      Math.max(maxSpine, ownSpine ?? maxSpine) * MARGIN_FACTOR,
    ],
    [LEFT, RIGHT],
  );

  return (
    <Drawing label={t('garage.spine.picture')} height={146}>
      <ArrowShape x={26} y={28} length={260} />
      <Path
        d={`M${LEFT} ${AXIS_Y}H${RIGHT}`}
        stroke={colors.divider}
        strokeWidth={8}
        strokeLinecap="round"
      />
      {scaleX.ticks(5).map(tick => (
        <G key={tick} transform={`translate(${scaleX(tick)} ${AXIS_Y})`}>
          <Path d="M0 6v6" stroke={colors.border} />
          <Text y={25} textAnchor="middle">
            {tick}
          </Text>
        </G>
      ))}
      {range && (
        <Rect
          x={scaleX(minSpine) - 2}
          y={AXIS_Y - 7}
          width={scaleX(maxSpine) - scaleX(minSpine) + 4}
          height={14}
          rx={3}
          fill={colors.accent}
        />
      )}
      {ownSpine !== null && (
        <>
          <Path
            d={`M${scaleX(ownSpine)} ${AXIS_Y - 4}l-7 -13h14Z`}
            fill={OVERLAY_COLORS.marker}
            stroke={OVERLAY_COLORS.markerStroke}
            strokeLinejoin="round"
          />
          <Text
            x={clamp(
              scaleX(ownSpine),
              LEFT + MARKER_LABEL_HALF_WIDTH,
              RIGHT - MARKER_LABEL_HALF_WIDTH,
            )}
            y={AXIS_Y - 23}
            textAnchor="middle"
            fill={colors.text}
          >
            {t('garage.spine.ownMarker', { spine: ownSpine })}
          </Text>
        </>
      )}
      <Text x={LEFT - 4} y={134}>
        {t('garage.spine.stiffer')}
      </Text>
      <Text x={RIGHT + 4} y={134} textAnchor="end">
        {t('garage.spine.weaker')}
      </Text>
    </Drawing>
  );
}
