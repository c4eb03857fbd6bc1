import fc from 'fast-check';
import { createMemoryStorage } from '../../../../dev/testing/memoryStorage';
import { JsonStorage } from '../../storage/jsonStorage';
import { DRAFT_KINDS } from '../draftKinds';
import { DraftStore } from '../draftStore';

const openDrafts = asyncStorage =>
  DraftStore.openStore(new JsonStorage(asyncStorage));

test('the last value of each draft survives a restart, in any order of write completion', async () => {
  const writeArbitrary = fc.tuple(
    fc.constantFrom(...DRAFT_KINDS),
    fc.constantFrom('a', 'b'),
    fc.option(fc.record({ text: fc.string() })),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.scheduler(),
      fc.array(writeArbitrary),
      async (scheduler, writes) => {
        const storage = createMemoryStorage(new Map());
        const drafts = await openDrafts({
          ...storage,
          setItem: (key, value) =>
            scheduler
              .schedule(Promise.resolve())
              .then(() => storage.setItem(key, value)),
        });
        await scheduler.waitFor(
          Promise.all(writes.map(write => drafts.setDraft(...write))),
        );

        const reopenedDrafts = await openDrafts(storage);
        const lastWrites = new Map(
          writes.map(write => [`${write[0]}:${write[1]}`, write]),
        );
        for (const [kind, id, draft] of lastWrites.values())
          expect(reopenedDrafts.getDraft(kind, id)).toEqual(draft);
      },
    ),
    { seed: 1 },
  );
});

test('a failed write rejects and keeps the draft in memory', async () => {
  const drafts = await openDrafts(
    createMemoryStorage(new Map(), () => {
      throw new Error('Disk full');
    }),
  );
  await expect(
    drafts.setDraft('message', 'a', { text: 'Windy' }),
  ).rejects.toMatchObject({ code: 'storage_failed' });
  expect(drafts.getDraft('message', 'a')).toEqual({ text: 'Windy' });
});
