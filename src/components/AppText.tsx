import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPOGRAPHY, useTheme, type Colors } from '../theme';

const MAX_FONT_SCALE = 1.6;

interface Props extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: keyof Colors;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
