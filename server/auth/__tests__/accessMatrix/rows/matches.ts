import { randomInt, randomUUID } from 'node:crypto';
import { generateShortCode } from '../../../../../core/shortCode';
import { parseArrowLabels } from '../../../../../dev/testing/arrowLabels';
import { createTestAccount } from '../../../../../dev/testing/testAccount';
import { matches } from '../../../../db/schema/matches';
import { TARGET } from '../../../../matches/__tests__/duelPlayers';
import { SIGNED_IN } from '../scenario';

const ARROWS = parseArrowLabels('10 9 8');
const SUBMISSION = { turnIndex: 0, arrows: ARROWS };
const ARENA = {
  opponentType: 'ai',
  guestId: null,
  aiOpponent: { name: 'Mira', rating: 9, seed: 1 },
};
const WON = {
  status: 'finished',
  winner: 'a',
  finishReason: 'conceded',
  turns: [{ kind: 'end', a: ARROWS, b: ARROWS }],
};

/** On a match of the owner: by default, a live duel with an account that is not an actor. */
function createMatchRow(name, fields, getRequest = () => ({})) {
  return {
    name,
    allowed: ['owner'],
    async arrange({ dependencies, ownerId }) {
      const [match] = await dependencies.database
        .insert(matches)
        .values({
          id: randomUUID(),
          hostId: ownerId,
          guestId: (await createTestAccount(dependencies)).accountId,
          opponentType: 'friend',
          format: 'sets',
          status: 'live',
          target: TARGET,
          roomCode: generateShortCode(randomInt),
          createdAt: new Date().toISOString(),
          ...fields,
        })
        .returning();
      return { params: { matchId: match.id }, ...getRequest(match) };
    },
  };
}

export const rows = [
  createMatchRow('GET /matches/open', {}, ({ id }) => ({ secret: id })),
  createMatchRow('GET /matches/history', WON, ({ id }) => ({
    query: { opponentType: 'friend' },
    secret: id,
  })),
  createMatchRow('GET /matches/record', WON, () => ({
    query: { opponentType: 'friend' },
    isGranted: text => JSON.parse(text).winCount > 0,
  })),
  createMatchRow('GET /matches/:matchId', {}),
  createMatchRow('POST /matches/:matchId/withdrawal', {}),
  createMatchRow('POST /matches/:matchId/rematch', WON),
  createMatchRow('POST /arena/matches/:matchId/turns', ARENA, () => ({
    body: SUBMISSION,
  })),
  createMatchRow('duel:end_submit', {}, ({ id }) => ({
    body: { matchId: id, ...SUBMISSION },
  })),
  createMatchRow('duel:presence', {}, ({ id }) => ({
    body: { matchId: id, isPresent: true },
  })),
  createMatchRow('duel:resume', { status: 'abandoned' }, ({ id }) => ({
    body: { matchId: id },
  })),
  {
    ...createMatchRow('duel:join', { status: 'waiting' }, ({ roomCode }) => ({
      body: { roomCode },
    })),
    variant: 'a reserved room',
    refusalCode: 'room_full',
  },
  {
    name: 'POST /duels',
    variant: 'a challenge to the owner',
    allowed: ['friend'],
    arrange: ({ ownerId }) => ({
      body: {
        id: randomUUID(),
        format: 'sets',
        target: TARGET,
        friendId: ownerId,
      },
    }),
  },
  { name: 'GET /arena/rating', allowed: SIGNED_IN },
  {
    name: 'POST /arena/matches',
    allowed: SIGNED_IN,
    arrange: () => ({
      body: { id: randomUUID(), mode: 'matchplay', target: TARGET },
    }),
  },
];
