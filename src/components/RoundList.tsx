import { groupBy } from 'es-toolkit';
import { useMemo } from 'react';
import { type SectionListProps } from 'react-native';
import type { Round } from '../../core/protocol/entities/round';
import { formatMonth, formatRelativeDay } from '../format/dates';
import { formatStageDistances } from '../format/rounds';
import { joinParts } from '../format/text';
import { usePlatform } from '../platform/PlatformContext';
import { SectionedList } from './List';
import { RoundRow } from './RoundRow';

interface Props extends Omit<
  SectionListProps<Round, { key: string }>,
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
      ).map(([title, data]) => ({ key: title, data })),
    [rounds],
  );

  return (
    <SectionedList
      {...listProps}
      sections={sections}
      getSectionTitle={section => section.key}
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
