import { clamp } from 'es-toolkit';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { getArrowValue, type ScoringSystem } from '../../../core/scoring';
import { createThemedStyles } from '../../theme';
import { ArrowBadge } from '../ArrowBadge';
import { ArrowLayer } from './ArrowLayer';
import { toFacePoint, type FaceViewport, type ViewPoint } from './faceViewport';
import { TargetFace } from './TargetFace';

const DIAMETER = 104;
const MAGNIFICATION = 3;
const FINGER_CLEARANCE = 36;

/** Above the finger, or beside it where there is no room above. */
function getLensPosition({ width }: FaceViewport, touch: ViewPoint) {
  const top = touch.y - FINGER_CLEARANCE - DIAMETER;
  if (top >= 0)
    return { top, left: clamp(touch.x - DIAMETER / 2, 0, width - DIAMETER) };
  const left =
    touch.x > width / 2
      ? touch.x - FINGER_CLEARANCE - DIAMETER
      : touch.x + FINGER_CLEARANCE;
  return { top: 0, left };
}

interface Props extends PropsWithChildren {
  scoringSystem: ScoringSystem;
  /** The viewport of the face under the finger. */
  viewport: FaceViewport;
  touch: ViewPoint;
}

export function Magnifier({ scoringSystem, viewport, touch, children }: Props) {
  const styles = useStyles();
  const point = toFacePoint(viewport, touch);
  const lensViewport = {
    width: DIAMETER,
    height: DIAMETER,
    center: point,
    scale: viewport.scale * MAGNIFICATION,
  };

  return (
    <View
      testID="magnifier"
      style={[styles.magnifier, getLensPosition(viewport, touch)]}
    >
      <View style={styles.lens}>
        <TargetFace scoringSystem={scoringSystem} viewport={lensViewport}>
          {children}
          <ArrowLayer arrows={[point]} />
        </TargetFace>
      </View>
      <View style={styles.value}>
        <ArrowBadge
          arrow={getArrowValue(point, scoringSystem)}
          scoringSystem={scoringSystem}
          size={32}
          isOutlined
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  magnifier: { position: 'absolute', pointerEvents: 'none' },
  lens: {
    width: DIAMETER,
    height: DIAMETER,
    overflow: 'hidden',
    borderRadius: DIAMETER / 2,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 3px ${colors.text}, 0 0 0 5px ${colors.background}`,
  },
  value: { position: 'absolute', top: 0, right: 0 },
}));
