import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useAccount } from '../../../data/contexts';
import { getDraftsQueryOptions } from '../../../data/mental/journalDrafts';
import { createJournalQuery } from '../../../data/mental/mentalQueries';
import { useLocalQuery } from '../../../data/useLocalQuery';
import { useAppNavigation } from '../../../navigation/hooks';

const PAGE_SIZE = 30;

export function useJournal() {
  const navigation = useAppNavigation();
  const [{ searchText, minCount }, setFilter] = useState({
    searchText: '',
    minCount: PAGE_SIZE,
  });
  const query = useLocalQuery(createJournalQuery(minCount, searchText), {
    keepsPreviousData: true,
  });
  const { data: drafts = {} } = useQuery({
    ...getDraftsQueryOptions(useAccount()),
    subscribed: useIsFocused(),
  });
  const openEntry = (entryId: string) =>
    navigation.navigate('JournalEntry', { entryId });

  function loadOlderEntries() {
    if (query.data?.hasMore)
      setFilter({
        searchText,
        minCount: query.data.entries.length + PAGE_SIZE,
      });
  }

  return {
    query,
    drafts,
    searchText,
    changeSearchText: (text: string) =>
      setFilter({ searchText: text, minCount: PAGE_SIZE }),
    loadOlderEntries,
    openEntry,
    startEntry: () => openEntry(createUuid()),
  };
}
