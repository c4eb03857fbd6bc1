import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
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

  function loadOlderEntries() {
    if (query.data?.hasMore)
      setFilter({
        searchText,
        minCount: query.data.entries.length + PAGE_SIZE,
      });
  }

  return {
    query,
    searchText,
    changeSearchText: (text: string) =>
      setFilter({ searchText: text, minCount: PAGE_SIZE }),
    loadOlderEntries,
    startEntry: () =>
      navigation.navigate('JournalEntry', { entryId: createUuid() }),
  };
}
