import { range, sumBy } from 'es-toolkit';
import { ServiceError } from '../../../core/protocol/errors';
import { createRandomGenerator } from '../../../core/random';
import { startTestBackend } from '../../../dev/testing/testBackend';
import {
  removeArrow,
  revertArrowChange,
  updateArrow,
} from '../rounds/arrowActions';
import { closeRound, deleteRound } from '../rounds/roundActions';
import { SimulatedPhone } from './simulatedPhone';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 20);
const STEP_COUNT = 90;
const LOSS_RATE = 0.2;
const CRASH_RATE = 0.12;

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

const listArrows = round => round.ends.flatMap(end => end.arrows);

/** What the archer did, recorded without reference to the sync rules. */
class Model {
  /** Arrow id to `{ roundId, values }`, with every value that the arrow was given. */
  arrows = new Map();
  removedArrowIds = new Set();
  /** Round id to the largest arrow count that a deleting phone showed. */
  deletedRounds = new Map();

  recordChange(roundId, change) {
    if (change?.after) {
      const { id, value } = change.after;
      this.arrows.set(id, {
        roundId,
        values: [...(this.arrows.get(id)?.values ?? []), value],
      });
    } else if (change) {
      this.removedArrowIds.add(change.before.id);
    }
    return change;
  }

  listExpectedArrowIds(roundId) {
    return [...this.arrows]
      .filter(
        ([id, arrow]) =>
          arrow.roundId === roundId && !this.removedArrowIds.has(id),
      )
      .map(([id]) => id)
      .sort();
  }
}

async function makeRandomEdit(phone, model, random) {
  const pickOne = items => items[Math.floor(random() * items.length)];
  const pickDate = () =>
    new Date(Date.UTC(2026, pickOne(range(3)), 1 + pickOne(range(28))));
  const { store } = phone;
  const round = pickOne(await phone.listRounds());
  if (!round || random() < 0.04) return phone.startRound(pickDate());

  const recordChange = async change =>
    model.recordChange(round.id, await change);
  const arrowId = pickOne(listArrows(round))?.id;
  const value = pickOne(range(11));
  return pickOne([
    ...Array(10).fill(() => recordChange(phone.addArrow(round.id, value))),
    ...Array(2).fill(() =>
      recordChange(updateArrow(store, round.id, arrowId, { value })),
    ),
    () => recordChange(removeArrow(store, round.id)),
    async () => {
      const removal = await recordChange(removeArrow(store, round.id, arrowId));
      if (removal && random() < 0.5)
        await recordChange(revertArrowChange(store, round.id, removal));
    },
    () => closeRound(store, round, pickDate()),
    () =>
      store.updateRecord('round', round, {
        startedAt: pickDate().toISOString(),
      }),
    async () => {
      await deleteRound(store, round);
      model.deletedRounds.set(
        round.id,
        Math.max(round.arrowCount, model.deletedRounds.get(round.id) ?? 0),
      );
    },
  ])();
}

async function runRandomStep(phone, model, random) {
  const willCrash = random() < CRASH_RATE;
  if (willCrash) phone.remainingWriteCount = Math.floor(random() * 4);
  try {
    if (random() < 0.6) {
      await makeRandomEdit(phone, model, random);
    } else {
      await phone.runSync({
        pageSize: 1 + Math.floor(random() * 8),
        async onTransit() {
          if (random() < 0.1) await makeRandomEdit(phone, model, random);
          if (random() < LOSS_RATE)
            throw new ServiceError('offline', 'Simulated packet loss');
        },
      });
    }
  } catch (error) {
    if (!error.message.includes('Simulated')) throw error;
  }
  if (willCrash) await phone.restartApp();
}

test.each(range(SEED_COUNT))(
  'three phones converge with no arrow lost or doubled (seed %i)',
  async seed => {
    const random = createRandomGenerator(seed);
    const account = await backend.createAccount();
    const phones = await Promise.all(
      range(3).map(() => SimulatedPhone.openPhone(account)),
    );
    const model = new Model();
    for (let step = 0; step < STEP_COUNT; step += 1) {
      await runRandomStep(
        phones[Math.floor(random() * phones.length)],
        model,
        random,
      );
    }

    const newPhone = await SimulatedPhone.openPhone(account);
    for (const phone of [...phones, ...phones, newPhone]) await phone.runSync();
    const rounds = await newPhone.listRounds();
    for (const phone of phones) {
      expect(await phone.listRounds()).toEqual(rounds);
      await phone.restartApp();
      expect(await phone.listRounds()).toEqual(rounds);
      expect(await phone.store.records.getHomeSummary()).toEqual(
        await newPhone.store.records.getHomeSummary(),
      );
      const unsentEntries = phone.store.outboxEntries.filter(
        entry => entry.rejection?.code !== 'round_has_more_arrows',
      );
      expect(unsentEntries).toEqual([]);
    }

    expect(model.arrows.size).toBeGreaterThan(0);
    for (const round of rounds) {
      const arrows = listArrows(round);
      expect(arrows.map(arrow => arrow.id).sort()).toEqual(
        model.listExpectedArrowIds(round.id),
      );
      for (const { id, value } of arrows)
        expect(model.arrows.get(id).values).toContain(value);
      expect(round.total).toBe(sumBy(arrows, arrow => arrow.value));
    }
    // A round may be absent only if a phone deleted it while showing at least as many arrows.
    for (const { roundId } of model.arrows.values()) {
      if (rounds.some(round => round.id === roundId)) continue;
      expect(model.listExpectedArrowIds(roundId).length).toBeLessThanOrEqual(
        model.deletedRounds.get(roundId),
      );
    }
  },
);
