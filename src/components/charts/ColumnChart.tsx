import { sumBy } from 'es-toolkit';
import { Rect } from 'react-native-svg';
import { useTheme } from '../../theme';
import { ChartFrame, type Axis, type ChartFrameProps } from './ChartFrame';

/** A fraction of the distance between two columns. */
const COLUMN_WIDTH = 0.7;

interface Column {
  /** May be empty, where labels would overlap. */
  label: string;
  /** Stacked from the bottom. */
  segments: readonly { value: number; fill: string }[];
}

interface Props extends ChartFrameProps {
  columns: readonly Column[];
  /** The vertical axis reaches at least this value. */
  minAxisValue: number;
  formatValue?: Axis['formatTick'];
}

function sumSegments(segments: Column['segments']): number {
  return sumBy(segments, segment => segment.value);
}

export function ColumnChart({
  columns,
  minAxisValue,
  formatValue,
  ...frameProps
}: Props) {
  const { colors } = useTheme();
  const totals = columns.map(column => sumSegments(column.segments));
  return (
    <ChartFrame
      {...frameProps}
      xAxis={{
        domain: [-0.5, columns.length - 0.5],
        ticks: columns.map((_column, index) => index),
        formatTick: index => columns[index]?.label ?? '',
      }}
      yAxis={{
        domain: [0, Math.max(minAxisValue, ...totals)],
        formatTick: formatValue,
      }}
    >
      {({ scaleX, scaleY }) =>
        columns.flatMap(({ segments }, columnIndex) =>
          segments.map(
            ({ value, fill }, index) =>
              value > 0 && (
                <Rect
                  key={`${columnIndex}.${index}`}
                  x={scaleX(columnIndex - COLUMN_WIDTH / 2)}
                  y={scaleY(sumSegments(segments.slice(0, index + 1)))}
                  width={scaleX(COLUMN_WIDTH) - scaleX(0)}
                  height={scaleY(0) - scaleY(value)}
                  rx={2}
                  fill={fill}
                  stroke={colors.border}
                />
              ),
          ),
        )
      }
    </ChartFrame>
  );
}
