import { xor } from 'es-toolkit';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Link } from '../../../core/protocol/links';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { LIST_CONTENT_STYLE } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../theme';
import { formatPeerCategory } from './linkText';
import { PeerRow } from './PeerRow';

interface Props extends PropsWithChildren {
  title: string;
  links: Link[];
  /** The ids of the selected links. */
  value: string[];
  onChange(linkIds: string[]): void;
}

/** Selects any number of `links`, in a `fixed` screen. `children` scroll above the list. */
export function PeerPicker({ title, links, value, onChange, children }: Props) {
  const { t } = useTranslation();
  const isAllSelected = links.every(link => value.includes(link.id));

  return (
    <FlatList
      data={links}
      contentContainerStyle={LIST_CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          {children}
          <View style={styles.titleRow}>
            <SectionHeader title={title} />
            {links.length > 1 && (
              <Button
                variant="text"
                label={t(
                  isAllSelected
                    ? 'links.picker.selectNone'
                    : 'links.picker.selectAll',
                )}
                onPress={() =>
                  onChange(isAllSelected ? [] : links.map(link => link.id))
                }
              />
            )}
          </View>
        </>
      }
      renderItem={({ item: link }) => {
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
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
