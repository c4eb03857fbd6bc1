import { difference, union } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { parseTags } from '../../../../core/mental/journalText';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { TextField } from '../../../components/form/TextField';
import type { FieldBinding } from '../../../components/form/useForm';
import { recentTagsQuery } from '../../../data/mental/mentalQueries';
import { useLocalQuery } from '../../../data/useLocalQuery';

const SUGGESTION_COUNT = 4;

export function TagsField(binding: FieldBinding<string>) {
  const { t } = useTranslation();
  const { data: recentTags = [] } = useLocalQuery(recentTagsQuery);
  const tags = parseTags(binding.value);
  const commonTags = t('mental.journal.commonTags', { returnObjects: true });
  const suggestions = difference(union(recentTags, commonTags), tags);

  return (
    <View>
      <TextField
        {...binding}
        label={t('mental.journal.tags')}
        placeholder={t('mental.journal.tagsPlaceholder')}
        autoCapitalize="none"
      />
      <ChipRow>
        {suggestions.slice(0, SUGGESTION_COUNT).map(tag => (
          <Chip
            key={tag}
            role="button"
            label={tag}
            onPress={() => binding.onChange([...tags, tag].join(', '))}
          />
        ))}
      </ChipRow>
    </View>
  );
}
