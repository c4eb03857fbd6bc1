import type { Ref } from 'react';
import {
  FlatList,
  SectionList,
  StyleSheet,
  type FlatListProps,
  type SectionListData,
  type SectionListProps,
} from 'react-native';
import { SPACING } from '../theme';
import { SectionHeader } from './SectionHeader';

interface ListProps<Item> extends FlatListProps<Item> {
  ref?: Ref<FlatList<Item>>;
}

/** The list of a `fixed` screen. A row takes the first tap even while the keyboard is open. */
export function List<Item>(listProps: ListProps<Item>) {
  return <FlatList {...SHARED_PROPS} {...listProps} />;
}

interface SectionedListProps<Item, Section> extends SectionListProps<
  Item,
  Section
> {
  getSectionTitle(section: SectionListData<Item, Section>): string;
}

/** A `List` with a heading above each section. */
export function SectionedList<Item, Section>({
  getSectionTitle,
  ...listProps
}: SectionedListProps<Item, Section>) {
  return (
    <SectionList
      {...SHARED_PROPS}
      {...listProps}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => (
        <SectionHeader title={getSectionTitle(section)} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, paddingBottom: SPACING.md },
});

const SHARED_PROPS = {
  contentContainerStyle: styles.content,
  keyboardShouldPersistTaps: 'handled',
} as const;
