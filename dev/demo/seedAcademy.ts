import { desc, eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { addCalendarDays, toCalendarDate } from '../../core/calendarDate';
import { DAY_MS, getOffsetTimestamp } from '../../core/durations';
import { createRandomGenerator } from '../../core/random';
import { STANDARD_FORMATS } from '../../core/scoring';
import { DRILL_IDS } from '../../core/training';
import { upsertAccount } from '../../server/auth/sessions';
import { accounts } from '../../server/db/schema/accounts';
import { rounds } from '../../server/db/schema/rounds';
import type { BaseDependencies } from '../../server/dependencies';
import { isLiveRecordOf } from '../../server/sync/liveRecords';
import { DEMO_ARCHERS } from './demoArchers';
import { DEMO_COACH } from './demoCoach';
import { insertAssignment, insertMessage, linkAccounts } from './linkAccounts';
import { saveRounds } from './saveRounds';
import { createArcher } from './seedDemoAccounts';
import { simulateRound, type SimulatedRound } from './simulateRound';

const STUDENT_NAMES =
  `Aarav Mehta, Bea Novak, Callum Reid, Dana Kowalski, Elif Demir,
  Finn Gallagher, Grace Adeyemi, Hugo Marchand, Isla Brennan, Jun Takeda, Kira Volkova,
  Leo Santoro, Mina Park, Noah Fischer, Olivia Hart, Pablo Ortega, Quinn Avery, Rosa Lindgren,
  Sami Haddad, Tess Whitlock, Umar Siddiqui, Vera Horvat, Will Ashby, Xin Zhao, Yara Costa,
  Zach Pemberton, Amara Nwosu`.split(/,\s+/);

const QUESTIONS = [
  'My string keeps catching my arm guard. What should I look at?',
  'Can I move up two pounds before the county shoot?',
  'I cannot make Thursday. Is Saturday morning free?',
];

/** Twice a week. By `studentIndex`, some students decline, some improve and some have stopped. */
export function simulateStudentRounds(
  studentIndex: number,
  roundCount: number,
  now: Date,
): SimulatedRound[] {
  const random = createRandomGenerator(studentIndex);
  const idleDayCount = studentIndex % 11 === 7 ? 23 : 1 + (studentIndex % 5);
  const initialSpreadChange =
    studentIndex % 10 === 4 ? -0.4 : 0.5 * (studentIndex % 2);
  return range(roundCount).map(roundsAgo => {
    const sigma =
      (0.13 + 0.02 * (studentIndex % 7)) *
      (1 + (initialSpreadChange * roundsAgo) / roundCount);
    return simulateRound(random, {
      format: STANDARD_FORMATS.wa18,
      model: { sigmaX: sigma, sigmaY: sigma * 1.2 },
      startedAt: new Date(
        now.getTime() - (idleDayCount + roundsAgo * 3.5) * DAY_MS,
      ),
    });
  });
}

async function seedStudent(
  dependencies: BaseDependencies,
  name: string,
  index: number,
) {
  const studentId = await createArcher(
    dependencies,
    `student${index}@demo.nockline.test`,
    {
      ...DEMO_COACH.profile,
      name,
      role: 'archer',
      bowType: index % 4 === 3 ? 'barebow' : 'recurve',
      level: index % 7 > 3 ? 'beginner' : 'club',
    },
  );
  const history = simulateStudentRounds(index, 8, dependencies.getNow());
  await saveRounds(dependencies.database, studentId, history);
  return studentId;
}

async function seedCoachLink(
  dependencies: BaseDependencies,
  coachId: string,
  studentId: string,
  index: number,
) {
  const now = dependencies.getNow();
  const today = toCalendarDate(now);
  const { id: linkId } = await linkAccounts(
    dependencies,
    'coach',
    coachId,
    studentId,
  );
  await insertAssignment(dependencies, {
    linkId,
    drillId: DRILL_IDS.touchPoints,
    dueDate: addCalendarDays(today, -24),
    doneAt: getOffsetTimestamp(now, -25 * DAY_MS),
  });
  await insertAssignment(dependencies, {
    linkId,
    dueDate: addCalendarDays(today, index % 9 === 0 ? -2 : 4),
    note: 'Eyes closed for the last six arrows.',
  });
  const question = QUESTIONS[index / 10];
  if (!question) return;
  const body =
    'Good session today. Keep that bow arm up until the arrow lands.';
  await insertMessage(dependencies, coachId, { linkId, body });
  await insertMessage(dependencies, studentId, { linkId, body: question });
}

/** Each of the two friends shares their latest round. */
async function seedFriendLink(
  dependencies: BaseDependencies,
  friendIds: [string, string],
) {
  const link = await linkAccounts(dependencies, 'friend', ...friendIds);
  for (const senderId of friendIds) {
    const [round] = await dependencies.database
      .select({ id: rounds.id })
      .from(rounds)
      .where(isLiveRecordOf(rounds, senderId))
      .orderBy(desc(rounds.startedAt))
      .limit(1);
    await insertMessage(dependencies, senderId, {
      linkId: link.id,
      body: 'From club night. Beat that!',
      attachment: round && { type: 'round', id: round.id },
    });
  }
}

/** Creates the demo coach and her students if they do not exist. Run `seedDemoAccounts` first. */
export async function seedAcademy(
  dependencies: BaseDependencies,
): Promise<void> {
  const { email, profile } = DEMO_COACH;
  if (await dependencies.database.$count(accounts, eq(accounts.email, email)))
    return;
  const coachId = await createArcher(dependencies, email, profile);
  const archerIds = await Promise.all(
    DEMO_ARCHERS.map(archer => upsertAccount(dependencies, archer.email)),
  );
  const otherIds = await Promise.all(
    STUDENT_NAMES.map((name, index) => seedStudent(dependencies, name, index)),
  );
  for (const [index, studentId] of [...archerIds, ...otherIds].entries()) {
    await seedCoachLink(dependencies, coachId, studentId, index);
  }
  for (const [index, archerId] of archerIds.entries()) {
    for (const friendId of archerIds.slice(0, index)) {
      await seedFriendLink(dependencies, [archerId, friendId]);
    }
  }
}
