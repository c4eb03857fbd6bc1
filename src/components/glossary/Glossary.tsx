import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../AppText';
import type { GlossaryTerm } from './glossaryTerms';

export interface GlossaryProps {
  terms: readonly GlossaryTerm[];
}

export function Glossary({ terms }: GlossaryProps) {
  const { t } = useTranslation();
  return terms.map(term => (
    <View key={term}>
      <AppText variant="button">{t(`glossary.entries.${term}.term`)}</AppText>
      <AppText variant="stats" color="mutedText">
        {t(`glossary.entries.${term}.meaning`)}
      </AppText>
    </View>
  ));
}
