import { Text, type TextProps } from 'react-native-svg';
import { FONTS, THEMES } from '../../../theme';

/** A shared picture looks the same whatever the sender's theme. */
export const CARD_COLORS = THEMES.dark.colors;

interface Props extends TextProps {
  weight?: keyof typeof FONTS;
}

export function CardText({ weight = 'regular', ...textProps }: Props) {
  return (
    <Text
      fontFamily={`${FONTS[weight]}, sans-serif`}
      fontSize={12}
      fill={weight === 'regular' ? CARD_COLORS.mutedText : CARD_COLORS.text}
      {...textProps}
    />
  );
}
