import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, RADIUS } from '../theme';
import { useLayoutSize, type Size } from './useLayoutSize';

interface Props {
  /** Describes the picture for screen readers. */
  label: string;
  /** Width over height. Without it, the panel takes the free height of the screen. */
  aspectRatio?: number;
  children(size: Size): ReactNode;
}

/** The panel at the top of a screen. It measures itself and passes its size to the picture. */
export function PicturePanel({ label, aspectRatio, children }: Props) {
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.panel, aspectRatio ? { aspectRatio } : styles.fill]}
      onLayout={handleLayout}
    >
      <View style={StyleSheet.absoluteFill}>{size && children(size)}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: RADIUS.default,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
}));
