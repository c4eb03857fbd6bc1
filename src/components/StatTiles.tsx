import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../theme';
import { AppText } from './AppText';

/** At the default text size. Tiles that would be narrower wrap onto another row. */
const MIN_TILE_WIDTH = 76;

interface Props {
  /** Entries that are `false` are left out. */
  stats: ({ label: string; value: string | number } | false)[];
}

export function StatTiles({ stats }: Props) {
  const styles = useStyles();
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {stats
        .filter(stat => stat !== false)
        .map(({ label, value }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            style={[styles.tile, { minWidth }]}
          >
            <AppText variant="figure">{value}</AppText>
            <AppText variant="caption" color="mutedText">
              {label}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flex: 1,
    paddingVertical: SPACING.md,
    paddingLeft: 10,
    borderRadius: RADIUS.default,
    backgroundColor: colors.surface,
  },
}));
