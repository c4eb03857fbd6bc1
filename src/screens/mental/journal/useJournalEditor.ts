import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { toCalendarDate } from '../../../../core/calendarDate';
import { parseTags } from '../../../../core/mental/journalText';
import {
  journalEntryFieldsSchema,
  MAX_TAG_COUNT,
} from '../../../../core/protocol/entities/mental';
import { useForm } from '../../../components/form/useForm';
import { useErrorToast } from '../../../components/overlays/ToastContext';
import { useAccount } from '../../../data/contexts';
import {
  writeDraft,
  type EntryWithDraft,
  type JournalFormValues,
} from '../../../data/mental/journalDrafts';
import { saveJournalEntry } from '../../../data/mental/saveJournalEntry';
import { useAppNavigation, useRouteParams } from '../../../navigation/hooks';
import { usePlatform } from '../../../platform/PlatformContext';
import { useConfirmedDelete } from '../useConfirmedDelete';

export function useJournalEditor({ entry, draft }: EntryWithDraft) {
  const { t } = useTranslation();
  const { entryId, prompt } = useRouteParams<'JournalEntry'>();
  const { clock } = usePlatform();
  const account = useAccount();
  const navigation = useAppNavigation();
  const showError = useErrorToast();
  const confirmDelete = useConfirmedDelete('journal');
  const confirmDiscard = useConfirmedDelete('journalDraft');
  // Fixed at the start, so that the server can detect an edit that syncs in meanwhile.
  const [baseEntry] = useState(draft ? draft.baseEntry : entry);
  const [isRestored] = useState(draft !== undefined);
  const today = toCalendarDate(clock.getNow());

  const initialValues: JournalFormValues = draft?.values ?? {
    date: entry?.date ?? today,
    mood: entry?.mood ?? null,
    text: entry?.text ?? prompt?.template ?? '',
    tags: entry?.tags.join(', ') ?? prompt?.tag ?? '',
    roundId: entry?.roundId ?? null,
  };

  async function closeEditor() {
    await writeDraft(account, entryId, null);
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
      await saveJournalEntry(account.store, baseEntry, content, clock.getNow());
      await closeEditor();
    },
  });

  const hasDraft = isRestored || form.hasUnsavedChanges;
  const saveDraft = useEffectEvent((values: JournalFormValues) => {
    writeDraft(account, entryId, hasDraft ? { baseEntry, values } : null).catch(
      showError,
    );
  });
  useEffect(() => saveDraft(form.values), [form.values]);

  return {
    form,
    today,
    hasDraft,
    discardDraft: () => confirmDiscard(closeEditor),
    deleteEntry: () =>
      confirmDelete(async () => {
        if (entry) await account.store.deleteRecord('journalEntry', entry);
        await closeEditor();
      }),
  };
}
