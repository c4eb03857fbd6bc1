import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getExpectedArrowCount,
  getMaxScore,
  type CatalogueRound,
} from '../../../core/scoring';
import { predictScore } from '../../../core/statistics';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { SectionedList } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { formatFaceSizes, formatStageDistances } from '../../format/rounds';
import { joinParts } from '../../format/text';
import { useRoundCatalogue } from './useRoundCatalogue';

export function RoundCatalogueScreen() {
  const { t } = useTranslation();
  const { query, setQuery, sections, handicap, selectRound } =
    useRoundCatalogue();

  return (
    <Screen title={t('rounds.catalogue.title')} layout="fixed">
      <SearchField
        label={t('rounds.catalogue.search')}
        placeholder={t('rounds.catalogue.searchPlaceholder')}
        hint={
          handicap === null
            ? undefined
            : t('rounds.catalogue.predictionHint', { handicap })
        }
        value={query}
        onChange={setQuery}
      />
      <SectionedList
        sections={sections}
        keyExtractor={round => round.formatId}
        getSectionTitle={section => section.key}
        renderItem={({ item: round }) => (
          <CatalogueRow
            round={round}
            handicap={handicap}
            onPress={() => selectRound(round)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('rounds.catalogue.emptyTitle')}
            message={t('rounds.catalogue.emptyMessage')}
          >
            <Button
              variant="text"
              label={t('rounds.catalogue.clearSearch')}
              onPress={() => setQuery('')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

interface RowProps {
  round: CatalogueRound;
  /** Null hides the predicted score. */
  handicap: number | null;
  onPress(): void;
}

function CatalogueRow({
  round: { formatId, name, stages },
  handicap,
  onPress,
}: RowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={name}
      subtitle={joinParts(
        formatStageDistances(stages),
        formatFaceSizes(stages),
        t('rounds.arrowCount', { count: getExpectedArrowCount(stages) ?? 0 }),
      )}
      hasChevron={handicap === null}
      trailing={
        handicap !== null && (
          <View style={styles.prediction}>
            <AppText variant="number">
              {t('rounds.catalogue.prediction', {
                score: predictScore(formatId, handicap),
              })}
            </AppText>
            <AppText variant="caption" color="mutedText">
              {t('rounds.outOf', { max: getMaxScore(stages) })}
            </AppText>
          </View>
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  prediction: { alignItems: 'flex-end' },
});
