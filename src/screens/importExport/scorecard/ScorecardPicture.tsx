import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Rect, TSpan } from 'react-native-svg';
import {
  buildScorecard,
  calculateAverageArrow,
} from '../../../../core/scoring';
import {
  listPlottedGroups,
  type PlottedGroup,
} from '../../../../core/statistics';
import { useProfile } from '../../../data/contexts';
import type { RoundWithEnds } from '../../../data/rounds/roundQueries';
import { formatDate } from '../../../format/dates';
import { formatGroupSize } from '../../../format/groups';
import {
  formatFaceSizes,
  formatRoundTitle,
  formatStageDistances,
  formatTotalSuffix,
} from '../../../format/rounds';
import { joinParts } from '../../../format/text';
import { FONTS } from '../../../theme';
import { CardEnd } from './CardEnd';
import { CARD_PADDING, CARD_WIDTH, getPlotBox, layOutCard } from './cardLayout';
import { CardPlot } from './CardPlot';
import { CARD_COLORS, CardText } from './CardText';

const MAX_TITLE_LENGTH = 30;
const MAX_NAME_LENGTH = 40;
const END_X = CARD_WIDTH - CARD_PADDING;

/** SVG text neither wraps nor shortens itself. */
function ellipsizeText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength
    ? `${characters.slice(0, maxLength - 1).join('')}…`
    : text;
}

interface Props extends RoundWithEnds {
  width: number;
  ref: Ref<Svg>;
}

/** A round as one SVG, which can be rendered to a PNG. It leaves out the round's notes. */
export function ScorecardPicture({ round, ends, width, ref }: Props) {
  const { t } = useTranslation();
  const { name, units } = useProfile();
  const rows = buildScorecard(round.stages, ends).rows.filter(
    row => row.arrows.length > 0,
  );
  const groups = listPlottedGroups(rows);
  const layout = layOutCard(rows, groups.length);
  const footerY = layout.cardHeight - CARD_PADDING;

  const getCaption = ({ stage, fit }: PlottedGroup) =>
    (groups.length === 1 && fit && formatGroupSize(fit, stage, units)) ||
    joinParts(formatStageDistances([stage]), formatFaceSizes([stage]));

  return (
    <Svg
      ref={ref}
      width={width}
      height={(width * layout.cardHeight) / CARD_WIDTH}
      viewBox={`0 0 ${CARD_WIDTH} ${layout.cardHeight}`}
    >
      <Rect
        width={CARD_WIDTH}
        height={layout.cardHeight}
        fill={CARD_COLORS.surface}
      />
      <CardText x={CARD_PADDING} y={40} weight="bold" fontSize={20}>
        {ellipsizeText(formatRoundTitle(round), MAX_TITLE_LENGTH)}
      </CardText>
      <CardText x={CARD_PADDING} y={60} fontSize={13}>
        {joinParts(
          formatDate(round.startedAt),
          formatStageDistances(round.stages),
          formatFaceSizes(round.stages),
        )}
      </CardText>
      <CardText x={CARD_PADDING} y={108} weight="bold" fontSize={42}>
        {String(round.total)}
        <TSpan
          dx={8}
          fontFamily={`${FONTS.regular}, sans-serif`}
          fontSize={15}
          fill={CARD_COLORS.mutedText}
        >
          {formatTotalSuffix(round)}
        </TSpan>
      </CardText>
      <CardText x={END_X} y={92} weight="bold" fontSize={20} textAnchor="end">
        {(calculateAverageArrow(round) ?? 0).toFixed(2)}
      </CardText>
      <CardText x={END_X} y={108} textAnchor="end">
        {t('rounds.summary.average')}
      </CardText>
      {groups.map((group, index) => (
        <CardPlot
          key={index}
          group={group}
          caption={getCaption(group)}
          box={getPlotBox(index, groups.length)}
        />
      ))}
      {layout.ends.map(end => (
        <CardEnd key={end.row.rowIndex} {...end} />
      ))}
      <CardText x={CARD_PADDING} y={footerY} weight="medium" fontSize={13}>
        {ellipsizeText(name, MAX_NAME_LENGTH)}
      </CardText>
      <CardText
        x={END_X}
        y={footerY}
        weight="bold"
        fontSize={13}
        fill={CARD_COLORS.accent}
        textAnchor="end"
      >
        {t('common.appName')}
      </CardText>
    </Svg>
  );
}
