import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../theme';
import { AppText } from './AppText';

interface Props {
  /** Entries that are `false` are left out. */
  stats: ({ label: string; value: string | number } | false)[];
}

export function StatTiles({ stats }: Props) {
  const styles = useStyles();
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
            style={styles.tile}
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
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.default,
    backgroundColor: colors.surface,
  },
}));
