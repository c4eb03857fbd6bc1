import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { OVERLAY_COLORS, useTheme } from '../../../theme';
import { Drawing } from '../drawings/Drawing';

const HEIGHT = 130;
const TICKS_PER_UNIT = 10;
const TICK_SPACING = 4.5;
const TICK_OFFSETS = range(-16, 17);
const EXAMPLE_MARK = 5;

/** A sight whose pointer stands at `mark` on its scale. */
export function SightPicture({ mark = EXAMPLE_MARK }: { mark?: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pointerTick = mark * TICKS_PER_UNIT;
  const ticks = TICK_OFFSETS.map(offset => Math.round(pointerTick) + offset);
  const getTickY = (tick: number) => (tick - pointerTick) * TICK_SPACING;
  return (
    <Drawing label={t('garage.sightMarks.picture')} height={HEIGHT}>
      <G transform={`translate(124 ${HEIGHT / 2})`}>
        <Rect
          x={-56}
          y={-HEIGHT / 2}
          width={72}
          height={HEIGHT}
          fill={colors.divider}
        />
        <Path
          d={ticks
            .map(tick => `M0 ${getTickY(tick)}h${tick % 5 === 0 ? -14 : -7}`)
            .join('')}
          stroke={colors.mutedText}
        />
        {ticks
          .filter(tick => tick % TICKS_PER_UNIT === 0)
          .map(tick => (
            <Text
              key={tick}
              x={-20}
              y={getTickY(tick) + 4}
              textAnchor="end"
              fill={colors.text}
            >
              {tick / TICKS_PER_UNIT}
            </Text>
          ))}
        <Path d="M40 0H88" stroke={colors.mutedText} strokeWidth={4} />
        <Rect
          x={8}
          y={-22}
          width={36}
          height={44}
          rx={6}
          fill={colors.accent}
        />
        <Circle cx={29} r={7} fill={colors.surface} />
        <Path
          d="M0 0l15 -7v14Z"
          fill={OVERLAY_COLORS.marker}
          stroke={OVERLAY_COLORS.markerStroke}
        />
        <Circle
          cx={110}
          r={22}
          fill="none"
          stroke={colors.text}
          strokeWidth={4}
        />
        <Path d="M88 0h22" stroke={colors.text} strokeWidth={1.5} />
        <Circle cx={110} r={3.5} fill={colors.success} />
      </G>
    </Drawing>
  );
}
