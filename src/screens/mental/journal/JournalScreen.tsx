import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AfterDownload } from '../../../components/AfterDownload';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/form/SearchField';
import { List } from '../../../components/List';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { SPACING } from '../../../theme';
import { DraftCards } from './DraftCards';
import { EntryCard } from './EntryCard';
import { MoodChart } from './MoodChart';
import { useJournal } from './useJournal';

/** A keystroke in the search waits for the batch that is rendering. */
const ROWS_PER_RENDER_BATCH = 3;

export function JournalScreen() {
  const { t } = useTranslation();
  const { query, searchText, changeSearchText, loadOlderEntries, startEntry } =
    useJournal();
  const isSearching = searchText !== '';

  const header = (
    <View style={styles.header}>
      <DraftCards />
      <MoodChart />
    </View>
  );
  const emptyState = isSearching ? (
    <EmptyState
      icon={SearchX}
      title={t('mental.journal.noMatchTitle')}
      message={t('mental.journal.noMatchMessage')}
    />
  ) : (
    <EmptyState
      icon={NotebookPen}
      title={t('mental.journal.emptyTitle')}
      message={t('mental.journal.emptyMessage')}
    />
  );

  return (
    <Screen
      title={t('mental.journal.title')}
      layout="fixed"
      footer={<Button label={t('mental.journal.new')} onPress={startEntry} />}
    >
      <SearchField
        label={t('mental.journal.search')}
        placeholder={t('mental.journal.searchPlaceholder')}
        value={searchText}
        onChange={changeSearchText}
      />
      <QueryContent query={query}>
        {({ entries }) => (
          <List
            data={entries}
            style={styles.list}
            keyboardDismissMode="on-drag"
            maxToRenderPerBatch={ROWS_PER_RENDER_BATCH}
            ListHeaderComponent={isSearching ? null : header}
            ListEmptyComponent={<AfterDownload>{emptyState}</AfterDownload>}
            renderItem={({ item }) => <EntryCard entry={item} />}
            onEndReached={loadOlderEntries}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  list: { marginTop: SPACING.xs },
});
