import { clamp } from 'es-toolkit';
import { View } from 'react-native';
import { createThemedStyles, useTheme, type Colors } from '../theme';

interface Props {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: keyof Colors;
}

export function ProgressBar({ label, fraction, color = 'accent' }: Props) {
  const styles = useStyles();
  const { chartColors } = useTheme();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: chartColors[color] },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { height: 8, borderRadius: 4, backgroundColor: colors.divider },
  fill: { height: 8, borderRadius: 4 },
}));
