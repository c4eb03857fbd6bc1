import { chunk } from 'es-toolkit';
import type { ScorecardRow } from '../../../../core/scoring';

/** All lengths are in the units of the picture's view box. */
export const CARD_WIDTH = 400;
export const CARD_PADDING = 20;
export const TOTAL_COLUMN_WIDTH = 30;

const COLUMN_GAP = 16;
const CONTENT_WIDTH = CARD_WIDTH - 2 * CARD_PADDING;
const HALF_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / 2;
const HEADER_HEIGHT = 128;
const FOOTER_HEIGHT = 52;
const SINGLE_PLOT_HEIGHT = 320;
const PLOT_CAPTION_HEIGHT = 30;
const MAX_ARROW_PITCH = 27;
const MAX_SINGLE_COLUMN_ROW_COUNT = 6;
const MAX_HALF_WIDTH_ARROW_COUNT = 6;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const getColumnX = (columnIndex: number) =>
  CARD_PADDING + columnIndex * (HALF_WIDTH + COLUMN_GAP);

export function getPlotBox(index: number, plotCount: number): Box {
  const isSingle = plotCount === 1;
  const height = isSingle ? SINGLE_PLOT_HEIGHT : HALF_WIDTH;
  return {
    x: getColumnX(index % 2),
    y: HEADER_HEIGHT + Math.floor(index / 2) * (height + PLOT_CAPTION_HEIGHT),
    width: isSingle ? CONTENT_WIDTH : HALF_WIDTH,
    height,
  };
}

/** Places the ends below the plots, in two columns where they fit. A row is as high as an arrow is wide. */
export function layOutCard(rows: readonly ScorecardRow[], plotCount: number) {
  const lastPlot = getPlotBox(plotCount - 1, plotCount);
  const tableY =
    plotCount > 0
      ? lastPlot.y + lastPlot.height + PLOT_CAPTION_HEIGHT
      : HEADER_HEIGHT;
  const arrowCount = Math.max(1, ...rows.map(row => row.arrows.length));
  const columnCount =
    rows.length > MAX_SINGLE_COLUMN_ROW_COUNT &&
    arrowCount <= MAX_HALF_WIDTH_ARROW_COUNT
      ? 2
      : 1;
  const rowCount = Math.max(1, Math.ceil(rows.length / columnCount));
  const columnWidth = columnCount === 2 ? HALF_WIDTH : CONTENT_WIDTH;
  const height = Math.min(
    MAX_ARROW_PITCH,
    (columnWidth - 2 * TOTAL_COLUMN_WIDTH) / arrowCount,
  );
  const width = arrowCount * height + 2 * TOTAL_COLUMN_WIDTH;
  return {
    cardHeight: tableY + rowCount * height + FOOTER_HEIGHT,
    ends: chunk(rows, rowCount).flatMap((column, columnIndex) =>
      column.map((row, rowIndex) => ({
        row,
        box: {
          x: getColumnX(columnIndex) + (columnWidth - width) / 2,
          y: tableY + rowIndex * height,
          width,
          height,
        },
      })),
    ),
  };
}
