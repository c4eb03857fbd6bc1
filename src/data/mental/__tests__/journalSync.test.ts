import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { journalEntries } from '../../../../server/db/schema/mental';
import { SimulatedPhone } from '../../__tests__/simulatedPhone';
import { createJournalQuery } from '../mentalQueries';
import { saveJournalEntry } from '../saveJournalEntry';

const CONTENT = {
  date: '2026-06-15',
  mood: 3,
  text: 'original',
  tags: ['a,"b"'],
  roundId: null,
};

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

async function listEntries(phone) {
  return (await createJournalQuery(Infinity).readData(phone.store.records))
    .entries;
}

/** Two phones that share one entry. */
async function openPhones() {
  const account = await backend.createAccount();
  const phones = [
    await SimulatedPhone.openPhone(account),
    await SimulatedPhone.openPhone(account),
  ];
  await saveJournalEntry(phones[0].store, null, CONTENT, new Date());
  for (const phone of phones) await phone.runSync();
  const [entry] = await listEntries(phones[1]);

  return {
    phones,
    entry,
    async editEntry({ store }, getChanges) {
      const baseEntry = await store.records.getRecord('journalEntry', entry.id);
      await saveJournalEntry(
        store,
        baseEntry,
        { text: baseEntry.text, ...getChanges(baseEntry) },
        new Date(),
      );
    },
    async syncAndListTexts() {
      for (const phone of [...phones, phones[0]]) await phone.runSync();
      const entries = await listEntries(phones[0]);
      expect(await listEntries(phones[1])).toEqual(entries);
      return entries.map(({ text }) => text).sort();
    },
  };
}

test('successive edits from one phone do not fork the entry', async () => {
  const { phones, editEntry, syncAndListTexts } = await openPhones();
  for (const text of ['first', 'second'])
    await editEntry(phones[0], () => ({ text }));
  expect(await syncAndListTexts()).toEqual(['second']);
});

test('edits from two phones keep the last text of each', async () => {
  const { phones, entry, editEntry, syncAndListTexts } = await openPhones();
  await editEntry(phones[0], () => ({ text: 'a1' }));
  for (const text of ['b1', 'b2']) await editEntry(phones[1], () => ({ text }));
  expect(await syncAndListTexts()).toEqual(['a1', 'b2']);
  const copy = (await listEntries(phones[0])).find(({ id }) => id !== entry.id);
  expect(copy).toMatchObject({ ...CONTENT, text: 'b2', isConflictCopy: true });
});

test('a mood edit and a text edit merge into one entry', async () => {
  const { phones, editEntry, syncAndListTexts } = await openPhones();
  await editEntry(phones[0], () => ({ mood: 5 }));
  await editEntry(phones[1], () => ({ text: 'edited' }));
  await syncAndListTexts();
  expect(await listEntries(phones[0])).toMatchObject([
    { mood: 5, text: 'edited' },
  ]);
});

test('a draft that predates a pulled edit does not overwrite it', async () => {
  const { phones, entry, editEntry, syncAndListTexts } = await openPhones();
  await editEntry(phones[0], () => ({ text: 'pulled' }));
  await syncAndListTexts();
  await saveJournalEntry(
    phones[1].store,
    entry,
    { ...CONTENT, text: 'draft' },
    new Date(),
  );
  expect(await syncAndListTexts()).toEqual(['draft', 'pulled']);
});

test('a delete erases the stored text, and a concurrent text edit restores the entry', async () => {
  const { phones, entry, editEntry, syncAndListTexts } = await openPhones();
  await phones[0].store.deleteRecord('journalEntry', entry);
  await phones[0].runSync();
  const rows = await backend.dependencies.database
    .select()
    .from(journalEntries)
    .where(eq(journalEntries.id, entry.id));
  expect(rows).toMatchObject([{ isDeleted: true, text: '' }]);

  await editEntry(phones[1], () => ({ text: 'edited' }));
  expect(await syncAndListTexts()).toEqual(['edited']);
});

test('no appended word is lost in any interleaving of edits and syncs', async () => {
  const stepArbitrary = fc.record({
    phoneIndex: fc.nat(1),
    isSync: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 8, maxLength: 12 }),
      async steps => {
        const { phones, editEntry, syncAndListTexts } = await openPhones();
        const words = [];
        for (const [index, { phoneIndex, isSync }] of steps.entries()) {
          if (isSync) {
            await phones[phoneIndex].runSync();
          } else {
            words.push(`word${index}`);
            await editEntry(phones[phoneIndex], ({ text }) => ({
              text: `${text} word${index}`,
            }));
          }
        }
        expect((await syncAndListTexts()).join(' ').split(' ')).toEqual(
          expect.arrayContaining(words),
        );
      },
    ),
    { seed: 1, numRuns: 10 },
  );
});
