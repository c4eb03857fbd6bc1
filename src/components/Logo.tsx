import Svg, { Circle, Path } from 'react-native-svg';
import { RING_SWATCHES, useTheme } from '../theme';

const ARROW_PATH = 'M54 54L84 24M76 32V21M76 32H87M84 24V13M84 24H95';

interface Props {
  size: number;
}

export function Logo({ size }: Props) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 108 108" strokeLinecap="round">
      <Circle cx={54} cy={54} r={38} fill={RING_SWATCHES.blue.fill} />
      <Circle cx={54} cy={54} r={26} fill={RING_SWATCHES.red.fill} />
      <Circle cx={54} cy={54} r={14} fill={RING_SWATCHES.gold.fill} />
      <Path d={ARROW_PATH} stroke={colors.background} strokeWidth={9} />
      <Path d={ARROW_PATH} stroke={colors.text} strokeWidth={4} />
    </Svg>
  );
}
