import { Circle, G, Path } from 'react-native-svg';
import type { BowType } from '../../../../core/protocol/entities/profile';
import { RING_SWATCHES, useTheme } from '../../../theme';
import { ArrowShape } from './ArrowShape';

const RECURVE_RISER =
  'M21 -38L27 -41C33 -30 37 -22 37 -10L38 4C41 14 35 28 27 41L21 38C27 28 30 21 27 15L31 3L26 -1L32 -3C32 -18 28 -27 21 -38Z';
const COMPOUND_RISER =
  'M42 -60L52 -57C46 -42 38 -30 37 -10L38 4C40 22 44 40 52 57L42 60C36 42 33 26 27 15L31 3L26 -1L31 -3C29 -26 35 -42 42 -60Z';

/** The upper limb; the lower one is its mirror image. */
function RecurveLimb() {
  const { colors } = useTheme();
  return (
    <Path
      d="M26 -40C17 -55 1 -66 1.5 -79Q2 -86 8 -91L7 -92Q-1 -87 -1 -79C-1.5 -65 13 -53 22 -38Z"
      fill={colors.text}
    />
  );
}

function CompoundLimb() {
  const { colors } = useTheme();
  return (
    <>
      <Path d="M17 -72L8 72" stroke={colors.mutedText} strokeWidth={0.7} />
      <Circle
        cx={12}
        cy={-72}
        r={11}
        fill={colors.surface}
        stroke={colors.accent}
        strokeWidth={2.5}
      />
      <Path
        d="M12 -72l-9 -6m9 6l-5 10m5 -10l5 -10"
        stroke={colors.accent}
        strokeWidth={1.5}
      />
      <Path d="M50 -59Q32 -70 12 -72" stroke={colors.text} strokeWidth={4} />
    </>
  );
}

function SightAndStabilizers() {
  const { colors } = useTheme();
  return (
    <G stroke={colors.mutedText} strokeWidth={2}>
      <Path d="M35 -22H66M66 -29V-11M38 15H130M45 15L16 30" />
      <Path d="M124 15h9M16 30l-4 2" strokeWidth={5} />
      <Circle
        cx={66}
        cy={-16}
        r={3}
        fill={RING_SWATCHES.gold.fill}
        strokeWidth={1.2}
      />
    </G>
  );
}

/** A braced bow from the side, 184 units tall. The origin is the middle of its string. */
export function BowShape({ bowType }: { bowType: BowType }) {
  const { colors } = useTheme();
  const isCompound = bowType === 'compound';
  const Limb = isCompound ? CompoundLimb : RecurveLimb;
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={isCompound ? 'M0 -72V72' : 'M0 -80V80'}
        stroke={colors.mutedText}
      />
      {bowType === 'barebow' ? (
        <Path d="M38 20h6" stroke={colors.mutedText} strokeWidth={10} />
      ) : (
        <SightAndStabilizers />
      )}
      <Limb />
      <G transform="scale(1 -1)">
        <Limb />
      </G>
      <Path
        d={isCompound ? COMPOUND_RISER : RECURVE_RISER}
        fill={colors.accent}
      />
      <Path d="M32 4L29 14" stroke={RING_SWATCHES.tan.fill} strokeWidth={5} />
      <ArrowShape x={0} y={-5} length={92} />
    </G>
  );
}
