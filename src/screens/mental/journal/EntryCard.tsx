import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { JournalEntry } from '../../../../core/protocol/entities/mental';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { formatRelativeDay } from '../../../format/dates';
import { joinParts } from '../../../format/text';
import { useAppNavigation } from '../../../navigation/hooks';
import { usePlatform } from '../../../platform/PlatformContext';
import { MOOD_ICONS } from './MoodField';

interface Props {
  entry: JournalEntry;
}

/** Memoised, because the list renders on every keystroke of a search. */
export const EntryCard = memo(function EntryCard({ entry }: Props) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { navigate } = useAppNavigation();
  const { id, date, mood, text, tags, isConflictCopy } = entry;
  return (
    <Card
      title={joinParts(
        formatRelativeDay(date, clock.getNow()),
        t(`mental.journal.moods.mood${mood}`),
      )}
      leading={<Icon icon={MOOD_ICONS[mood]} color="accent" size={28} />}
      onPress={() => navigate('JournalEntry', { entryId: id })}
    >
      {text !== '' && (
        <AppText numberOfLines={3}>{text.replace(/\s+/g, ' ')}</AppText>
      )}
      {tags.length > 0 && (
        <AppText variant="caption" color="mutedText">
          {tags.map(tag => `#${tag}`).join('  ')}
        </AppText>
      )}
      {isConflictCopy && (
        <AppText variant="caption" color="warning">
          {t('mental.journal.conflictLabel')}
        </AppText>
      )}
    </Card>
  );
});
