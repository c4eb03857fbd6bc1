import { TZDate } from '@date-fns/tz';
import { stringify, type Options } from 'csv-stringify/sync';
import { format } from 'date-fns';
import { and } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { Round } from '../../../core/protocol/entities/round';
import {
  buildScorecard,
  findCatalogueRound,
  type ArrowValue,
  type ScoredEnd,
} from '../../../core/scoring';
import { convertFromMetres } from '../../../core/units';
import { equalsAny, type Queryable } from '../../db/database';
import { ends, rounds } from '../../db/schema/rounds';
import { isLiveRecordOf } from '../../sync/liveRecords';
import {
  ARROW_COLUMNS,
  GENERIC_ROUND_NAMES,
  type ArrowColumn,
} from '../archiveFormat';
import { listSetups } from '../setupQueries';
import { iteratePages } from './pagination';

const ROUNDS_PER_PAGE = 20;

const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  escape_formulas: true,
  // A spreadsheet may start a cell at any of these, and so a formula.
  quoted_match: /[;\t\r\n]/,
};

const COLUMN_NAMES = Object.keys(ARROW_COLUMNS) as ArrowColumn[];

type Cell = string | number | null;

function formatScore({ value, isX }: ArrowValue): string | number {
  return isX ? 'X' : value || 'M';
}

function getGenericName({ roundType, stages }: Round): string {
  if (roundType === 'threeD') return GENERIC_ROUND_NAMES.threeD;
  return stages[0].endCount === null
    ? GENERIC_ROUND_NAMES.openPractice
    : GENERIC_ROUND_NAMES.custom;
}

function listArrowRows(
  round: Round,
  roundEnds: ScoredEnd[],
  { timeZone, setupName }: { timeZone: string; setupName: string | null },
): Cell[][] {
  const startedAt = new TZDate(round.startedAt, timeZone);
  const date = format(startedAt, 'yyyy-MM-dd');
  const time = format(startedAt, 'HH:mm:ss');
  const roundName =
    round.name ||
    findCatalogueRound(round.formatId)?.name ||
    getGenericName(round);
  return buildScorecard(round.stages, roundEnds).rows.flatMap(
    ({ stage, rowIndex, arrows }) =>
      arrows.map((arrow, index) => {
        const cells: Record<ArrowColumn, Cell> = {
          date,
          time,
          timeZone,
          name: roundName,
          formatId: round.formatId,
          location: round.isIndoor ? 'Indoor' : 'Outdoor',
          setupName,
          distance:
            stage.distanceM &&
            convertFromMetres(stage.distanceM, stage.distanceUnit),
          distanceUnit: stage.distanceM && stage.distanceUnit,
          faceDiameterCm: stage.faceDiameterCm,
          scoringSystem: stage.scoringSystem,
          endNumber: rowIndex + 1,
          arrowNumber: index + 1,
          score: formatScore(arrow),
          points: arrow.value,
          x: arrow.x,
          y: arrow.y,
          roundId: round.id,
        };
        return COLUMN_NAMES.map(name => cells[name]);
      }),
  );
}

/** Every arrow of the account, oldest first, as CSV text that a spreadsheet opens as UTF-8. */
export async function* generateArrowsCsv(
  database: Queryable,
  accountId: string,
  timeZone: string,
): AsyncGenerator<string> {
  yield stringify([Object.values(ARROW_COLUMNS)], {
    ...CSV_OPTIONS,
    bom: true,
  });
  const setups = await listSetups(database, accountId);
  const pages = iteratePages(database, {
    table: rounds,
    condition: isLiveRecordOf(rounds, accountId),
    keyFields: ['startedAt', 'id'],
    pageSize: ROUNDS_PER_PAGE,
  });
  for await (const page of pages) {
    const roundIds = page.map(round => round.id);
    const endRows = await database
      .select()
      .from(ends)
      .where(
        and(isLiveRecordOf(ends, accountId), equalsAny(ends.roundId, roundIds)),
      );
    const endsByRoundId = groupBy(endRows, end => end.roundId);
    const rows = page.flatMap(round =>
      listArrowRows(round, endsByRoundId[round.id] ?? [], {
        timeZone,
        setupName: setups.find(({ id }) => id === round.setupId)?.name ?? null,
      }),
    );
    yield stringify(rows, CSV_OPTIONS);
  }
}
