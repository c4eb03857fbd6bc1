import { TZDate } from '@date-fns/tz';
import { stringify, type Options } from 'csv-stringify/sync';
import { format } from 'date-fns';
import { and } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { Round } from '../../../core/protocol/entities/round';
import {
  buildScorecard,
  type ArrowValue,
  type ScoredEnd,
} from '../../../core/scoring';
import { convertFromMetres } from '../../../core/units';
import { equalsAny, type Queryable } from '../../db/database';
import { ends, rounds } from '../../db/schema/rounds';
import { isLiveRecordOf } from '../../sync/liveRecords';
import { ARROW_COLUMNS, type ArrowColumn } from '../archiveFormat';
import { selectSetupNames } from '../setupNames';
import { iteratePages } from './pagination';

const ROUNDS_PER_PAGE = 20;

const CSV_OPTIONS: Options = {
  columns: ARROW_COLUMNS,
  record_delimiter: 'windows',
  // Quotes keep a semicolon from starting a cell in a spreadsheet that splits on it.
  cast: {
    string: value => ({
      value: value.replace(/[\r\n]+/g, ' '),
      escape_formulas: true,
      quoted: /[;\t]/.test(value),
    }),
  },
};

type ArrowRow = Record<ArrowColumn, string | number | null>;

function formatScore({ value, isX }: ArrowValue): string | number {
  return isX ? 'X' : value || 'M';
}

function listArrowRows(
  round: Round,
  roundEnds: ScoredEnd[],
  { timeZone, setupName }: { timeZone: string; setupName: string | null },
): ArrowRow[] {
  const startedAt = new TZDate(round.startedAt, timeZone);
  const roundCells = {
    date: format(startedAt, 'yyyy-MM-dd'),
    time: format(startedAt, 'HH:mm:ss'),
    timeZone,
    name: round.name,
    formatId: round.formatId,
    location: round.isIndoor ? 'Indoor' : 'Outdoor',
    setupName,
    roundId: round.id,
  };
  return buildScorecard(round.stages, roundEnds).rows.flatMap(
    ({ stage, position, arrows }) =>
      arrows.map((arrow, index) => ({
        ...roundCells,
        distance:
          stage.distanceM &&
          convertFromMetres(stage.distanceM, stage.distanceUnit),
        distanceUnit: stage.distanceUnit,
        faceDiameterCm: stage.faceDiameterCm,
        scoringSystem: stage.scoringSystem,
        endNumber: position + 1,
        arrowNumber: index + 1,
        score: formatScore(arrow),
        points: arrow.value,
        x: arrow.x,
        y: arrow.y,
      })),
  );
}

/** Every arrow of the account, oldest first, as CSV text that a spreadsheet opens as UTF-8. */
export async function* generateArrowsCsv(
  database: Queryable,
  accountId: string,
  timeZone: string,
): AsyncGenerator<string> {
  yield stringify([], { ...CSV_OPTIONS, header: true, bom: true });
  const setups = await selectSetupNames(database, accountId);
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
