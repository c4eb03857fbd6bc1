import { groupBy } from 'es-toolkit';
import { useMemo } from 'react';
import { SectionList, type SectionListProps } from 'react-native';
import type { Round } from '../../core/protocol/entities/round';
import { formatMonth, formatRelativeDay } from '../format/dates';
import { formatStageDistances } from '../format/rounds';
import { joinParts } from '../format/text';
import { usePlatform } from '../platform/PlatformContext';
import { RoundRow } from './RoundRow';
import { LIST_CONTENT_STYLE } from './Screen';
import { SectionHeader } from './SectionHeader';

interface Props extends Omit<
  SectionListProps<Round, { title: string }>,
  'sections'
> {
  /** Newest first. */
  rounds: Round[];
  onPressRound(round: Round): void;
}

/** Rounds under a heading for each month. */
export function RoundList({ rounds, onPressRound, ...listProps }: Props) {
  const now = usePlatform().clock.getNow();
  const sections = useMemo(
    () =>
      Object.entries(
        groupBy(rounds, round => formatMonth(round.startedAt)),
      ).map(([title, data]) => ({ key: title, title, data })),
    [rounds],
  );

  return (
    <SectionList
      {...listProps}
      sections={sections}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={LIST_CONTENT_STYLE}
      renderSectionHeader={({ section }) => (
        <SectionHeader title={section.title} />
      )}
      renderItem={({ item: round }) => (
        <RoundRow
          round={round}
          subtitle={joinParts(
            formatRelativeDay(round.startedAt, now),
            formatStageDistances(round.stages),
          )}
          onPress={() => onPressRound(round)}
        />
      )}
    />
  );
}
