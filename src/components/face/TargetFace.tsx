import type { PropsWithChildren } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { SCORING_RINGS, type ScoringSystem } from '../../../core/scoring';
import { createRequiredContext } from '../../createRequiredContext';
import { OVERLAY_COLORS, RING_SWATCHES } from '../../theme';
import { toViewPoint, type FaceViewport } from './faceViewport';

const [FaceViewportContext, useFaceViewport] =
  createRequiredContext<FaceViewport>('FaceViewportContext');

export { useFaceViewport };

interface Props extends PropsWithChildren {
  scoringSystem: ScoringSystem;
  viewport: FaceViewport;
}

/** Draws any face from its rings. `children` are SVG layers, which call `useFaceViewport`. */
export function TargetFace(props: Props) {
  return (
    <Svg width={props.viewport.width} height={props.viewport.height}>
      <FaceShapes {...props} />
    </Svg>
  );
}

/** The content of `TargetFace`, for use inside a larger SVG. */
export function FaceShapes({ scoringSystem, viewport, children }: Props) {
  const center = toViewPoint(viewport, { x: 0, y: 0 });
  return (
    <>
      {[...SCORING_RINGS[scoringSystem]]
        .reverse()
        .map(({ outerRadius, color }) => (
          <Circle
            key={outerRadius}
            cx={center.x}
            cy={center.y}
            r={outerRadius * viewport.scale}
            fill={RING_SWATCHES[color].fill}
            stroke={
              color === 'black'
                ? RING_SWATCHES.black.foreground
                : OVERLAY_COLORS.outline
            }
            strokeOpacity={0.6}
            strokeWidth={0.8}
          />
        ))}
      <FaceViewportContext value={viewport}>{children}</FaceViewportContext>
    </>
  );
}
