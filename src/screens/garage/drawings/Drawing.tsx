import type { PropsWithChildren } from 'react';
import Svg, { G } from 'react-native-svg';
import { PicturePanel } from '../../../components/PicturePanel';
import { FONTS, useTheme } from '../../../theme';

export const DRAWING_WIDTH = 320;

interface Props extends PropsWithChildren {
  label: string;
  /** In drawing units. */
  height: number;
}

/** A picture panel that is `DRAWING_WIDTH` units wide on any phone, with the caption style set. */
export function Drawing({ label, height, children }: Props) {
  const { colors } = useTheme();
  return (
    <PicturePanel label={label} aspectRatio={DRAWING_WIDTH / height}>
      {size => (
        <Svg {...size} viewBox={`0 0 ${DRAWING_WIDTH} ${height}`}>
          <G fill={colors.mutedText} fontFamily={FONTS.medium} fontSize={12}>
            {children}
          </G>
        </Svg>
      )}
    </PicturePanel>
  );
}
