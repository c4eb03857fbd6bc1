import { uniqBy } from 'es-toolkit';
import { extent } from 'simple-statistics';
import type { TrendSeries } from '../../../core/statistics';
import type { ChartFrameProps } from '../../components/charts/ChartFrame';
import { LineChart, type Series } from '../../components/charts/LineChart';
import { createDateTickFormatter } from '../../format/dates';
import { TREND_COLORS } from './dashboardText';

const TICK_FRACTIONS = [0, 1 / 3, 2 / 3, 1];
/** Keeps the ticks of a handicap axis on whole numbers. */
const HANDICAP_PADDING = 2;

/** Rounds of one format are joined. Handicaps span formats, so only their moving average is. */
function listSeries(trend: TrendSeries, isDetailed: boolean): Series[] {
  const { points, metric, direction, slope, intercept, roundCount } = trend;
  const selectPoints = (field: 'value' | 'movingAverage') =>
    points.map(point => ({ x: point.index, y: point[field] }));
  const isHandicap = metric === 'handicap';
  const line: Series = {
    points: selectPoints(isHandicap ? 'movingAverage' : 'value'),
  };
  if (!isDetailed) return [line];

  const dots: Series = {
    points: selectPoints('value'),
    color: isHandicap ? 'mutedText' : 'accent',
    line: 'none',
    marker: 'dot',
  };
  const fittedLine: Series = {
    points: [0, roundCount - 1].map(x => ({ x, y: intercept + slope * x })),
    color: TREND_COLORS[direction],
    line: 'dashed',
  };
  return direction === 'unclear' ? [dots, line] : [dots, line, fittedLine];
}

interface Props extends ChartFrameProps {
  trend: TrendSeries;
}

/** Rounds in order, with better always higher. A significant slope is drawn dashed. */
export function TrendChart({ trend, hasAxes = true, ...frameProps }: Props) {
  const { points, metric } = trend;
  const series = listSeries(trend, hasAxes);
  const formatDate = createDateTickFormatter(
    points.map(point => point.startedAt),
  );
  const ticks = uniqBy(
    TICK_FRACTIONS.flatMap(
      fraction => points[Math.round(fraction * (points.length - 1))] ?? [],
    ).map(({ index, startedAt }) => ({ index, label: formatDate(startedAt) })),
    tick => tick.label,
  );
  const [minValue, maxValue] = extent(
    series.flatMap(line => line.points.map(({ y }) => y)),
  );

  return (
    <LineChart
      {...frameProps}
      hasAxes={hasAxes}
      series={series}
      xAxis={{
        ticks: ticks.map(tick => tick.index),
        formatTick: index =>
          ticks.find(tick => tick.index === index)?.label ?? '',
      }}
      yAxis={
        metric === 'handicap'
          ? {
              domain: [
                maxValue + HANDICAP_PADDING,
                minValue - HANDICAP_PADDING,
              ],
            }
          : undefined
      }
    />
  );
}
