import { Circle, G } from 'react-native-svg';
import type { ScorecardRow } from '../../../../core/scoring';
import { getArrowSwatch } from '../../../components/ArrowBadge';
import { formatArrowValue } from '../../../format/rounds';
import { TOTAL_COLUMN_WIDTH, type Box } from './cardLayout';
import { CARD_COLORS, CardText } from './CardText';

const TOTAL_FONT_SIZE = 12;
/** From the middle of a figure to its baseline, in ems. */
const BASELINE_OFFSET = 0.36;

interface Props {
  row: ScorecardRow;
  box: Box;
}

/** An end's arrows, its total and the running total. */
export function CardEnd({ row, box }: Props) {
  const pitch = box.height;
  const fontSize = pitch * 0.48;
  const totalProps = {
    y: TOTAL_FONT_SIZE * BASELINE_OFFSET,
    fontSize: TOTAL_FONT_SIZE,
    textAnchor: 'end',
  } as const;

  return (
    <G transform={`translate(${box.x} ${box.y + pitch / 2})`}>
      {row.arrows.map((arrow, index) => {
        const { fill, foreground } = getArrowSwatch(
          arrow,
          row.stage.scoringSystem,
        );
        const x = (index + 0.5) * pitch;
        return (
          <G key={arrow.id}>
            <Circle
              cx={x}
              r={pitch * 0.45}
              fill={fill}
              stroke={CARD_COLORS.border}
              strokeWidth={0.5}
            />
            <CardText
              x={x}
              y={fontSize * BASELINE_OFFSET}
              weight="bold"
              fontSize={fontSize}
              fill={foreground}
              textAnchor="middle"
            >
              {formatArrowValue(arrow)}
            </CardText>
          </G>
        );
      })}
      <CardText
        {...totalProps}
        x={box.width - TOTAL_COLUMN_WIDTH - 6}
        weight="bold"
      >
        {String(row.total)}
      </CardText>
      <CardText {...totalProps} x={box.width}>
        {String(row.runningTotal)}
      </CardText>
    </G>
  );
}
