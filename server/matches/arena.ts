import { randomInt } from 'node:crypto';
import { sample } from 'es-toolkit';
import { generateAiSubmission, MATCH_LENGTHS } from '../../core/matches';
import type { Submission } from '../../core/protocol/matches';
import type { ServerContext } from '../context';
import { notifySyncChanged } from '../sync/notifySyncChanged';
import { getArenaRating } from './arenaRating';
import { insertMatch, type MatchSettings } from './insertMatch';
import { createMatchNotFoundError, type MatchRecord } from './matchRecord';
import { submitTurn } from './matchTransitions';
import { saveQualificationRound } from './qualificationRound';
import { updateMatch } from './updateMatches';

const SEED_LIMIT = 2 ** 31;

const OPPONENT_NAMES = [
  'Mira Halvard',
  'Tomas Okonde',
  'Yuna Sorel',
  'Idris Valen',
  'Freya Castell',
  'Kenji Marlow',
  'Anika Thorne',
  'Mateo Lindqvar',
  'Noor Ashby',
  'Callum Reyne',
  'Ines Darrow',
  'Ravi Kestrel',
];

export async function createArenaMatch(
  context: ServerContext,
  settings: MatchSettings,
  opponentName = sample(OPPONENT_NAMES),
): Promise<MatchRecord> {
  const { rating } = await getArenaRating(context.database, settings.hostId);
  return insertMatch(context, {
    ...settings,
    opponentType: 'ai',
    status: 'live',
    aiOpponent: { name: opponentName, rating, seed: randomInt(SEED_LIMIT) },
    createdAt: context.getNow().toISOString(),
  });
}

/** Submits the archer's arrows and then the AI opponent's, which locks the turn. */
function playTurn(
  match: MatchRecord,
  accountId: string,
  submission: Submission,
): MatchRecord {
  if (!match.aiOpponent || match.hostId !== accountId)
    throw createMatchNotFoundError(match.id);
  const submittedMatch = submitTurn(match, 'a', submission);
  if (submittedMatch === match) return match;
  const arrows = generateAiSubmission(match.aiOpponent, match);
  return submitTurn(submittedMatch, 'b', { ...submission, arrows });
}

function isFullQualification({ format, turns }: MatchRecord): boolean {
  return (
    format === 'qualification' && turns.length >= MATCH_LENGTHS[format].endCount
  );
}

export async function submitArenaTurn(
  { database, realtime, getNow }: ServerContext,
  accountId: string,
  matchId: string,
  submission: Submission,
): Promise<MatchRecord> {
  const now = getNow();
  const updatedMatch = await database.transaction(async transaction => {
    const { before, after } = await updateMatch(
      transaction,
      { matchId, transition: match => playTurn(match, accountId, submission) },
      now,
    );
    if (isFullQualification(after) && !isFullQualification(before)) {
      await saveQualificationRound(transaction, accountId, after, now);
    }
    return after;
  });
  if (isFullQualification(updatedMatch)) notifySyncChanged(realtime, accountId);
  return updatedMatch;
}
