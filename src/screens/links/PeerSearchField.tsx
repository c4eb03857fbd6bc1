import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/form/SearchField';
import type { PeerSearch } from './usePeerSearch';

export function PeerSearchField({
  query,
  setQuery,
  isSearchable,
  matchingLinks,
}: PeerSearch) {
  const { t } = useTranslation();
  if (!isSearchable) return null;
  return (
    <SearchField
      label={t('links.search.label')}
      placeholder={t('links.search.placeholder')}
      hint={
        matchingLinks.length === 0 ? t('links.search.noResults') : undefined
      }
      value={query}
      onChange={setQuery}
    />
  );
}
