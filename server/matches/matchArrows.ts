import { and, gte, ne, sql } from 'drizzle-orm';
import { buildMatchScorecard, listSideArrows } from '../../core/matches';
import type { ArrowValue, ScoringSystem } from '../../core/scoring';
import type { Queryable } from '../db/database';
import { matches } from '../db/schema/matches';
import { hasPlayer, NEWEST_FIRST, selectMatches } from './matchQueries';
import { getPlayerSide } from './matchRecord';

const MAX_MATCH_COUNT = 50;

/** One archer's arrows from the locked ends of one match. */
interface MatchArrows {
  startedAt: string;
  distanceM: number;
  faceDiameterCm: number;
  scoringSystem: ScoringSystem;
  arrows: ArrowValue[];
}

/** Newest first. Qualifications are left out, because they are saved as rounds. */
export async function listRecentMatchArrows(
  database: Queryable,
  accountId: string,
  sinceTimestamp: string,
): Promise<MatchArrows[]> {
  const recentMatches = await selectMatches(
    database,
    and(
      hasPlayer(accountId),
      gte(matches.createdAt, sinceTimestamp),
      ne(matches.format, 'qualification'),
      sql`jsonb_array_length(${matches.turns}) > 0`,
    ),
  )
    .orderBy(...NEWEST_FIRST)
    .limit(MAX_MATCH_COUNT);

  return recentMatches.map(match => ({
    startedAt: match.createdAt,
    distanceM: match.target.distanceM,
    faceDiameterCm: match.target.faceDiameterCm,
    scoringSystem: match.target.scoringSystem,
    arrows: listSideArrows(
      buildMatchScorecard(match).ends,
      getPlayerSide(match, accountId),
    ),
  }));
}
