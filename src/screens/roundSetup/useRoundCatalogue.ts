import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CATALOGUE_SECTIONS,
  findCatalogueRound,
  ROUND_CATALOGUE,
  type CatalogueRound,
} from '../../../core/scoring';
import { buildTrendSeries, listCompleteRounds } from '../../../core/statistics';
import { latestRoundsQuery } from '../../data/rounds/roundQueries';
import { useLocalQuery } from '../../data/useLocalQuery';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import { searchCatalogue } from './searchCatalogue';

const MAX_RECENT_FORMAT_COUNT = 5;

export function useRoundCatalogue() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = useRouteParams<'RoundCatalogue'>();
  const [query, setQuery] = useState('');
  const { data: rounds = [] } = useLocalQuery(latestRoundsQuery);

  const recentFormats = uniq(
    rounds.flatMap(round => findCatalogueRound(round.formatId) ?? []),
  ).slice(0, MAX_RECENT_FORMAT_COUNT);

  const isSearching = query.trim() !== '';
  const matches = isSearching ? searchCatalogue(query) : ROUND_CATALOGUE;
  const otherMatches = matches.filter(
    format => !recentFormats.includes(format),
  );
  const sections = [
    {
      key: t('rounds.catalogue.recent'),
      data: recentFormats.filter(format => matches.includes(format)),
    },
    ...(isSearching
      ? [{ key: t('rounds.catalogue.matches'), data: otherMatches }]
      : CATALOGUE_SECTIONS.map(section => ({
          key: t(`rounds.catalogue.sections.${section}`),
          data: otherMatches.filter(format => format.section === section),
        }))),
  ];

  return {
    query,
    setQuery,
    sections: sections.filter(section => section.data.length > 0),
    handicap:
      params?.handicap ??
      buildTrendSeries(listCompleteRounds(rounds), 'handicap')?.currentValue ??
      null,
    selectRound: ({ formatId }: CatalogueRound) =>
      navigation.popTo('RoundSetup', { catalogueFormatId: formatId }),
  };
}
