import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { toCalendarDate } from '../../../../core/calendarDate';
import { parseTags } from '../../../../core/mental/journalText';
import {
  journalEntryFieldsSchema,
  MAX_TAG_COUNT,
  type JournalEntry,
} from '../../../../core/protocol/entities/mental';
import { useForm } from '../../../components/form/useForm';
import { useErrorToast } from '../../../components/overlays/ToastContext';
import { useAccount } from '../../../data/contexts';
import { saveJournalEntry } from '../../../data/mental/saveJournalEntry';
import { useAppNavigation, useRouteParams } from '../../../navigation/hooks';
import { usePlatform } from '../../../platform/PlatformContext';
import { useConfirmedDelete } from '../useConfirmedDelete';

export function useJournalEditor(entry: JournalEntry | null) {
  const { t } = useTranslation();
  const { entryId, prompt } = useRouteParams<'JournalEntry'>();
  const { clock } = usePlatform();
  const { store, drafts } = useAccount();
  const navigation = useAppNavigation();
  const showError = useErrorToast();
  const confirmDelete = useConfirmedDelete('journal');
  const confirmDiscard = useConfirmedDelete('journalDraft');
  const [restoredDraft] = useState(() =>
    drafts.getDraft('journalEntry', entryId),
  );
  // Fixed at the start, so that the server can detect an edit that syncs in meanwhile.
  const [baseEntry] = useState(restoredDraft ? restoredDraft.baseEntry : entry);
  const today = toCalendarDate(clock.getNow());

  const initialValues = restoredDraft?.values ?? {
    date: entry?.date ?? today,
    mood: entry?.mood ?? null,
    text: entry?.text ?? prompt?.template ?? '',
    tags: entry?.tags.join(', ') ?? prompt?.tag ?? '',
    roundId: entry?.roundId ?? null,
  };

  async function closeEditor() {
    await drafts.setDraft('journalEntry', entryId, null);
    navigation.goBack();
  }

  const form = useForm({
    schema: journalEntryFieldsSchema
      .pick({ date: true, mood: true, text: true, roundId: true })
      .extend({
        tags: z
          .string()
          .transform(parseTags)
          .refine(
            tags => tags.length <= MAX_TAG_COUNT,
            t('mental.journal.tooManyTags', { max: MAX_TAG_COUNT }),
          )
          .pipe(journalEntryFieldsSchema.shape.tags),
      }),
    initialValues,
    async onSubmit(content) {
      await saveJournalEntry(store, baseEntry, content, clock.getNow());
      await closeEditor();
    },
  });

  const hasDraft = restoredDraft !== null || form.hasUnsavedChanges;
  const saveDraft = useEffectEvent((values: typeof initialValues) => {
    drafts
      .setDraft(
        'journalEntry',
        entryId,
        hasDraft ? { baseEntry, values } : null,
      )
      .catch(showError);
  });
  useEffect(() => saveDraft(form.values), [form.values]);

  return {
    form,
    today,
    hasDraft,
    discardDraft: () => confirmDiscard(closeEditor),
    deleteEntry: () =>
      confirmDelete(async () => {
        if (entry) await store.deleteRecord('journalEntry', entry);
        await closeEditor();
      }),
  };
}
