import { difference, isSubset, union, xor } from 'es-toolkit';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Link } from '../../../core/protocol/links';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { SectionHeader } from '../../components/SectionHeader';
import { formatPeerCategory } from './linkText';
import { PeerList } from './PeerList';
import { PeerRow } from './PeerRow';

interface Props extends PropsWithChildren {
  title: string;
  links: Link[];
  /** The ids of the selected links. */
  value: string[];
  onChange(linkIds: string[]): void;
}

/** A `PeerList` that selects any number of `links`. "Select all" applies to the search results. */
export function PeerPicker({ title, links, value, onChange, children }: Props) {
  const { t } = useTranslation();

  function renderTitle(matchingLinks: Link[]) {
    const linkIds = matchingLinks.map(link => link.id);
    const isAllSelected = isSubset(value, linkIds);
    return (
      <View style={styles.titleRow}>
        <SectionHeader title={title} />
        {linkIds.length > 1 && (
          <Button
            variant="text"
            label={t(
              `links.picker.${isAllSelected ? 'selectNone' : 'selectAll'}`,
            )}
            onPress={() =>
              onChange((isAllSelected ? difference : union)(value, linkIds))
            }
          />
        )}
      </View>
    );
  }

  function renderLink(link: Link) {
    const isSelected = value.includes(link.id);
    return (
      <PeerRow
        role="checkbox"
        aria-label={link.peer.name}
        aria-checked={isSelected}
        name={link.peer.name}
        subtitle={formatPeerCategory(link)}
        trailing={
          isSelected ? (
            <Icon icon={CircleCheck} color="accent" />
          ) : (
            <Icon icon={Circle} />
          )
        }
        isRepeatable
        onPress={() => onChange(xor(value, [link.id]))}
      />
    );
  }

  return (
    <PeerList links={links} renderTitle={renderTitle} renderLink={renderLink}>
      {children}
    </PeerList>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
