import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Text } from 'react-native-svg';
import { FONTS, useTheme } from '../../theme';
import { useLayoutSize } from '../useLayoutSize';

const AXIS_MARGINS = { top: 10, right: 22, bottom: 24, left: 40 };
const BARE_MARGINS = { top: 5, right: 5, bottom: 5, left: 5 };
const TICK_COUNT = 4;

export interface Axis {
  /** From left to right, or from bottom to top. */
  domain: [number, number];
  /** By default, round values are chosen and the vertical domain is widened to them. */
  ticks?: number[];
  formatTick?(value: number): string;
}

interface ChartScales {
  scaleX(value: number): number;
  scaleY(value: number): number;
}

export interface ChartFrameProps {
  /** Describes the chart for screen readers. */
  label: string;
  height?: number;
  /** False draws a sparkline. */
  hasAxes?: boolean;
}

interface Props extends ChartFrameProps {
  xAxis: Axis;
  yAxis: Axis;
  children(scales: ChartScales): ReactNode;
}

/** A domain of zero length has no tick step, so its label would have six decimals. */
function widenEmptyDomain([start, end]: Axis['domain']): Axis['domain'] {
  return start === end ? [start - 1, end + 1] : [start, end];
}

/** The grid, tick labels and scales that every chart shares. It takes the available width. */
export function ChartFrame({
  label,
  height = 170,
  hasAxes = true,
  xAxis,
  yAxis,
  children,
}: Props) {
  const { colors } = useTheme();
  const [size, handleLayout] = useLayoutSize();
  const width = size?.width ?? 0;
  const { top, right, bottom, left } = hasAxes ? AXIS_MARGINS : BARE_MARGINS;
  const scaleX = scaleLinear(xAxis.domain, [left, width - right]);
  const scaleY = scaleLinear(widenEmptyDomain(yAxis.domain), [
    height - bottom,
    top,
  ]);
  if (hasAxes && !yAxis.ticks) scaleY.nice(TICK_COUNT);
  const {
    ticks: xTicks = scaleX.ticks(TICK_COUNT),
    formatTick: formatX = String,
  } = xAxis;
  const {
    ticks: yTicks = scaleY.ticks(TICK_COUNT),
    formatTick: formatY = yAxis.ticks ? String : scaleY.tickFormat(TICK_COUNT),
  } = yAxis;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={handleLayout}
    >
      {size && (
        <Svg width="100%" height={height}>
          {hasAxes && (
            <G fill={colors.mutedText} fontFamily={FONTS.regular} fontSize={12}>
              {yTicks.map(tick => (
                <G key={tick}>
                  <Line
                    x1={left}
                    x2={width - right}
                    y1={scaleY(tick)}
                    y2={scaleY(tick)}
                    stroke={colors.divider}
                  />
                  <Text x={left - 8} y={scaleY(tick) + 4} textAnchor="end">
                    {formatY(tick)}
                  </Text>
                </G>
              ))}
              {xTicks.map(tick => (
                <Text
                  key={tick}
                  x={scaleX(tick)}
                  y={height - 4}
                  textAnchor="middle"
                >
                  {formatX(tick)}
                </Text>
              ))}
            </G>
          )}
          {children({ scaleX, scaleY })}
        </Svg>
      )}
    </View>
  );
}
