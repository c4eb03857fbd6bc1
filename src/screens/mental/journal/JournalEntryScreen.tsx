import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { JournalEntry } from '../../../../core/protocol/entities/mental';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/form/DateField';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenLoader } from '../../../components/ScreenLoader';
import { createJournalEntryQuery } from '../../../data/mental/mentalQueries';
import { useRouteParams } from '../../../navigation/hooks';
import { MoodField } from './MoodField';
import { RoundLinkField } from './RoundLinkField';
import { TagsField } from './TagsField';
import { useJournalEditor } from './useJournalEditor';

export function JournalEntryScreen() {
  const { t } = useTranslation();
  const { entryId } = useRouteParams<'JournalEntry'>();
  return (
    <ScreenLoader
      title={t('mental.journal.entry')}
      query={createJournalEntryQuery(entryId)}
    >
      {entry => <JournalEditor entry={entry} />}
    </ScreenLoader>
  );
}

function JournalEditor({ entry }: { entry: JournalEntry | null }) {
  const { t } = useTranslation();
  const { form, today, hasDraft, discardDraft, deleteEntry } =
    useJournalEditor(entry);
  return (
    <Screen
      title={t('mental.journal.entry')}
      headerActions={
        entry && (
          <IconButton
            icon={Trash}
            label={t('mental.journal.delete')}
            onPress={deleteEntry}
          />
        )
      }
      footer={<Button label={t('common.save')} onPress={form.submitForm} />}
    >
      {entry?.isConflictCopy && (
        <Notice tone="info" message={t('mental.journal.conflictMessage')} />
      )}
      <MoodField {...form.bindField('mood')} />
      <TextField
        {...form.bindField('text')}
        multiline
        label={t('mental.journal.text')}
        placeholder={t('mental.journal.textPlaceholder')}
        hint={t('mental.journal.privacy')}
      />
      <TagsField {...form.bindField('tags')} />
      <DateField
        {...form.bindField('date')}
        label={t('mental.journal.date')}
        maximumDate={today}
      />
      <RoundLinkField {...form.bindField('roundId')} date={form.values.date} />
      {hasDraft && (
        <Button
          variant="text"
          label={t('mental.journalDraft.discard')}
          onPress={discardDraft}
        />
      )}
    </Screen>
  );
}
