import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Link } from '../../../core/protocol/links';
import { List } from '../../components/List';
import { SPACING } from '../../theme';
import { PeerSearchField } from './PeerSearchField';
import { usePeerSearch } from './usePeerSearch';

interface Props extends PropsWithChildren {
  links: Link[];
  renderLink(link: Link): ReactElement;
  /** Rendered between the search field and the rows. */
  renderTitle?(matchingLinks: Link[]): ReactElement;
}

/** A searchable list of `links`, for a `fixed` screen. `children` scroll above it. */
export function PeerList({ links, renderLink, renderTitle, children }: Props) {
  const search = usePeerSearch(links);
  return (
    <List
      data={search.matchingLinks}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          {children}
          <PeerSearchField {...search} />
          {renderTitle?.(search.matchingLinks)}
        </>
      }
      renderItem={({ item }) => renderLink(item)}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
