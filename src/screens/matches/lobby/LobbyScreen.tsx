import Trophy from 'lucide-react-native/icons/trophy';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OpponentType } from '../../../../core/protocol/matches';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SectionedList } from '../../../components/List';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { StatTiles } from '../../../components/StatTiles';
import { useProfile } from '../../../data/contexts';
import { formatPercent } from '../../../format/quantities';
import { useAppNavigation } from '../../../navigation/hooks';
import { useIsOnline } from '../../../platform/useIsOnline';
import { SPACING } from '../../../theme';
import { MatchRow } from './MatchRow';
import { findLastTarget } from './targetPresets';
import { useMatchList } from './useMatchList';

interface Props extends PropsWithChildren {
  opponentType: OpponentType;
}

/** The win record, open matches and history, below `children`. */
export function LobbyScreen({ opponentType, children }: Props) {
  const { t } = useTranslation();
  const profile = useProfile();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { historyQuery, record, sections, loadNextPage } =
    useMatchList(opponentType);
  const { winCount = 0, lossCount = 0 } = record ?? {};
  const resultCount = winCount + lossCount;
  const lastTarget = findLastTarget(
    sections.flatMap(section => section.data),
    profile,
  );

  return (
    <Screen
      title={t(`matches.titles.${opponentType}`)}
      layout="fixed"
      footer={
        !historyQuery.error && (
          <Button
            label={t(
              isOnline
                ? `matches.list.create.${opponentType}`
                : 'common.needsConnection',
            )}
            isDisabled={!isOnline}
            onPress={() =>
              navigation.navigate('MatchSetup', { opponentType, lastTarget })
            }
          />
        )
      }
    >
      <QueryContent query={historyQuery}>
        {() => (
          <SectionedList
            sections={sections}
            keyExtractor={match => match.id}
            ListHeaderComponent={
              <View style={styles.header}>
                {children}
                {resultCount > 0 && (
                  <StatTiles
                    stats={[
                      { label: t('matches.statuses.won'), value: winCount },
                      { label: t('matches.statuses.lost'), value: lossCount },
                      {
                        label: t('matches.list.winRate'),
                        value: formatPercent(
                          Math.round((100 * winCount) / resultCount),
                        ),
                      },
                    ]}
                  />
                )}
              </View>
            }
            ListEmptyComponent={
              <EmptyState
                icon={Trophy}
                title={t(`matches.list.emptyTitles.${opponentType}`)}
                message={t(`matches.list.emptyMessages.${opponentType}`)}
              />
            }
            getSectionTitle={section => t(`matches.list.${section.key}`)}
            renderItem={({ item }) => <MatchRow match={item} />}
            onEndReached={loadNextPage}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
