import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { and, eq } from 'drizzle-orm';
import { parseArrowLabels } from '../../dev/testing/arrowLabels';
import { matches } from '../../server/db/schema/matches';

export function createEnd(a, b) {
  return { kind: 'end', a: parseArrowLabels(a), b: parseArrowLabels(b) };
}

/** Four sets that leave the score at 4–4. */
export const TIED_SETS = [
  createEnd('X 9 9', '9 8 7'),
  createEnd('9 8 6', '10 9 8'),
  createEnd('10 9 8', '9 9 8'),
  createEnd('8 8 7', 'X 9 7'),
];

/** Inserts a live set match at 70 m: a duel if `fields` has a `guestId`, and otherwise an Arena match. */
export async function insertMatch({ database }, fields) {
  const [match] = await database
    .insert(matches)
    .values({
      id: randomUUID(),
      format: 'sets',
      status: 'live',
      target: {
        distanceM: 70,
        distanceUnit: 'm',
        faceDiameterCm: 122,
        scoringSystem: '10_zone',
      },
      createdAt: new Date().toISOString(),
      opponentType: fields.guestId ? 'friend' : 'ai',
      aiOpponent: fields.guestId
        ? null
        : { name: 'Mira Halvard', rating: 9, seed: 1 },
      ...fields,
    })
    .returning();
  return match;
}

export async function expireDuelDeadline({ database }, hostId) {
  await database
    .update(matches)
    .set({ deadlineAt: new Date().toISOString() })
    .where(and(eq(matches.hostId, hostId), eq(matches.status, 'live')));
}

/** From Home; `cardTitle` is `Arena` or `Duel`. */
export async function openLiveMatch(phone, cardTitle) {
  await phone.tapButton(new RegExp(`^${cardTitle}`));
  await phone.tapButton(/Live$/);
}

export async function submitEnd(phone, labels) {
  await phone.pressKeys(labels.split(' '));
  await phone.tapButton('Submit');
}

export function readRoomCode(phone) {
  return phone.getText(/^[A-Z\d]{6}$/).textContent();
}

export async function joinRoom(phone, roomCode) {
  await phone.fillField('Room code', roomCode);
  await phone.tapButton('Join room');
}

export async function expectHeading(phone, name) {
  await expect(phone.getHeading(name)).toBeVisible();
}
