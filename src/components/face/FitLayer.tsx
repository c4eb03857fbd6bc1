import { Ellipse, G, Path } from 'react-native-svg';
import { getGroupSize, type GroupFit } from '../../../core/statistics';
import { toViewPoint } from './faceViewport';
import { buildCrossPath, GUIDE_STROKES } from './GroupLayer';
import { useFaceViewport } from './TargetFace';

interface Props {
  fit: GroupFit;
}

/** The fitted centre as a cross, and the ellipse that holds 90% of the group. */
export function FitLayer({ fit }: Props) {
  const viewport = useFaceViewport();
  const center = toViewPoint(viewport, fit.center);
  const { width, height } = getGroupSize(fit);

  return GUIDE_STROKES.map(paint => (
    <G key={paint.stroke} {...paint} fill="none" strokeLinecap="round">
      <Ellipse
        cx={center.x}
        cy={center.y}
        rx={(width * viewport.scale) / 2}
        ry={(height * viewport.scale) / 2}
        strokeDasharray="5 6"
      />
      <Path d={buildCrossPath(center)} />
    </G>
  ));
}
