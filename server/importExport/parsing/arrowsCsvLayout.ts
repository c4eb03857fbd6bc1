import { mapValues, memoize, sortBy } from 'es-toolkit';
import { isTimeZone } from '../../../core/protocol/imports';
import { findCatalogueRound, SCORING_SYSTEMS } from '../../../core/scoring';
import {
  ARROW_COLUMNS,
  GENERIC_ROUND_NAMES,
  type ArrowColumn,
} from '../archiveFormat';
import {
  findLengthUnit,
  NO_POSITION,
  parseArrowValue,
  parseCoordinate,
  parseDistance,
  parseFaceDiameterCm,
  parseOrdinal,
  UNMARKED_DISTANCE,
} from './cellValues';
import { getCell, type CsvLayout, type CsvRow } from './csvTable';
import { createDateParser, findTimeOfDayMs } from './dates';
import { assertScorable } from './inferScoringSystem';
import type { ParsedArrow } from './parsedFile';
import { LineRejection } from './parseErrors';
import type { DraftEnd, DraftTarget, RoundDraft } from './roundDraft';
import { normalizeLabel } from './text';

type CellReader = (column: ArrowColumn) => string;

const LABELS = mapValues(ARROW_COLUMNS, normalizeLabel);
const REQUIRED_COLUMNS: ArrowColumn[] = [
  'roundId',
  'date',
  'distance',
  'endNumber',
  'arrowNumber',
  'score',
];

/** Removes the apostrophe with which the export keeps text from becoming a formula. */
function unescapeFormula(text: string): string {
  return text.replace(/^'(?=[=+\-@＝＋－＠])/, '');
}

/** `name` is empty if the Round cell holds what the export writes for an unnamed round. */
function parseRoundCell(
  getText: CellReader,
): Pick<RoundDraft, 'name' | 'isOpenPractice'> {
  const name = unescapeFormula(getText('name'));
  const publishedRound = findCatalogueRound(getText('formatId'));
  const isUnnamed = publishedRound
    ? name === publishedRound.name
    : Object.values(GENERIC_ROUND_NAMES).includes(name);
  return isUnnamed
    ? { name: '', isOpenPractice: name === GENERIC_ROUND_NAMES.openPractice }
    : { name };
}

function parseTarget(getText: CellReader): DraftTarget {
  const distance = getText('distance')
    ? parseDistance(
        getText('distance'),
        findLengthUnit(getText('distanceUnit')) ?? 'm',
      )
    : UNMARKED_DISTANCE;
  const scoringSystem = SCORING_SYSTEMS.find(
    system => system.toLowerCase() === getText('scoringSystem').toLowerCase(),
  );
  return {
    ...distance,
    faceDiameterCm: parseFaceDiameterCm(getText('faceDiameterCm')),
    scoringSystems: scoringSystem ? [scoringSystem] : SCORING_SYSTEMS,
  };
}

function parseArrow(getText: CellReader): ParsedArrow {
  const position =
    getText('x') || getText('y')
      ? { x: parseCoordinate(getText('x')), y: parseCoordinate(getText('y')) }
      : NO_POSITION;
  return { ...parseArrowValue(getText('score')), ...position };
}

interface NumberedEnd {
  target: DraftTarget;
  arrows: [arrowNumber: number, arrow: ParsedArrow][];
}

function sortByNumber<Value>(entries: Iterable<[number, Value]>): Value[] {
  return sortBy([...entries], [([number]) => number]).map(([, value]) => value);
}

function listEnds(endsByNumber: Map<number, NumberedEnd>): DraftEnd[] {
  return sortByNumber(endsByNumber).map(({ target, arrows }) => ({
    target,
    arrows: sortByNumber(arrows),
  }));
}

/** The `arrows.csv` of an export. Its rows may have been sorted in any order. */
export const arrowsCsvLayout: CsvLayout = {
  format: 'nockline',
  matchesHeader: labels =>
    REQUIRED_COLUMNS.every(column => labels.includes(LABELS[column])),
  readDrafts({ labels, rows }, options, errors) {
    const columns = mapValues(LABELS, label => labels.indexOf(label));
    const parseDate = createDateParser(rows, columns.date, options.dateOrder);
    const resolveTimeZone = memoize((cell: string) =>
      isTimeZone(cell) ? cell : options.timeZone,
    );
    const roundsById = new Map<
      string,
      Omit<RoundDraft, 'ends'> & { ends: Map<number, NumberedEnd> }
    >();

    function readRow(row: CsvRow) {
      const getText: CellReader = column => getCell(row, columns[column]);
      const sourceId = getText('roundId').toLowerCase();
      if (!sourceId || row.cells.length > labels.length)
        throw new LineRejection('columnCount');
      const date = parseDate(getText('date'));
      const endNumber = parseOrdinal(getText('endNumber'));
      const arrowNumber = parseOrdinal(getText('arrowNumber'));
      const arrow = parseArrow(getText);
      const round = roundsById.get(sourceId) ?? {
        sourceId,
        line: row.line,
        date,
        timeOfDayMs: findTimeOfDayMs(getText('time')),
        timeZone: resolveTimeZone(getText('timeZone')),
        ...parseRoundCell(getText),
        formatName: getText('formatId'),
        isIndoor: normalizeLabel(getText('location')) === 'indoor',
        setupName: unescapeFormula(getText('setupName')),
        notes: [],
        ends: new Map<number, NumberedEnd>(),
      };
      const end = round.ends.get(endNumber) ?? {
        target: parseTarget(getText),
        arrows: [],
      };
      assertScorable(end.target.scoringSystems, [arrow]);
      end.arrows.push([arrowNumber, arrow]);
      round.ends.set(endNumber, end);
      roundsById.set(sourceId, round);
    }

    for (const row of rows) errors.readLine(row, () => readRow(row));
    return [...roundsById.values()].map(round => ({
      ...round,
      ends: listEnds(round.ends),
    }));
  },
};
