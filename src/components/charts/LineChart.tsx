import { G, Path } from 'react-native-svg';
import { useTheme, type Colors } from '../../theme';
import { buildCirclesPath } from '../circlesPath';
import { ChartFrame, type Axis, type ChartFrameProps } from './ChartFrame';

const MARKER_RADII = { filled: 4, hollow: 4, dot: 1.5 };

export interface Series {
  /** In drawing order. A line never joins two series. */
  points: readonly { x: number; y: number }[];
  color?: keyof Colors;
  line?: 'solid' | 'dashed' | 'none';
  /** By default, only a series of one point has a marker. */
  marker?: keyof typeof MARKER_RADII;
}

interface Props extends ChartFrameProps {
  series: readonly Series[];
  /** A domain defaults to the extent of the points. */
  xAxis?: Partial<Axis>;
  yAxis?: Partial<Axis>;
}

function getExtent(
  series: readonly Series[],
  axis: 'x' | 'y',
): [number, number] {
  const values = series.flatMap(({ points }) =>
    points.map(point => point[axis]),
  );
  const [firstValue = 0] = values;
  return [
    values.reduce((a, b) => Math.min(a, b), firstValue),
    values.reduce((a, b) => Math.max(a, b), firstValue),
  ];
}

export function LineChart({ series, xAxis, yAxis, ...frameProps }: Props) {
  const { colors, chartColors } = useTheme();
  return (
    <ChartFrame
      {...frameProps}
      xAxis={{ domain: getExtent(series, 'x'), ...xAxis }}
      yAxis={{ domain: getExtent(series, 'y'), ...yAxis }}
    >
      {({ scaleX, scaleY }) =>
        series.map(
          ({ points, color = 'accent', line = 'solid', marker }, index) => {
            const viewPoints = points.map(({ x, y }) => ({
              x: scaleX(x),
              y: scaleY(y),
            }));
            return (
              <G
                key={index}
                stroke={chartColors[color]}
                strokeWidth={2}
                strokeLinejoin="round"
              >
                {line !== 'none' && points.length > 1 && (
                  <Path
                    d={`M${viewPoints.map(({ x, y }) => `${x} ${y}`).join('L')}`}
                    fill="none"
                    strokeDasharray={line === 'dashed' ? '6 5' : undefined}
                  />
                )}
                {(marker !== undefined || points.length === 1) && (
                  <Path
                    d={buildCirclesPath(
                      viewPoints,
                      MARKER_RADII[marker ?? 'filled'],
                    )}
                    fill={
                      marker === 'hollow' ? colors.surface : chartColors[color]
                    }
                  />
                )}
              </G>
            );
          },
        )
      }
    </ChartFrame>
  );
}
