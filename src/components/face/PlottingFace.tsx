import { clamp } from 'es-toolkit';
import { useRef, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  getScoringRadius,
  type Point,
  type ScoringSystem,
} from '../../../core/scoring';
import type { Size } from '../useLayoutSize';
import { createFaceViewport, toFacePoint } from './faceViewport';
import { Magnifier } from './Magnifier';
import { TargetFace } from './TargetFace';
import { usePlotGesture } from './usePlotGesture';

/** The view reaches this multiple of the scoring radius, so that a miss can be plotted. */
const MISS_MARGIN_FACTOR = 1.26;
const FACE_CENTER: Point = { x: 0, y: 0 };
const MAX_ZOOM = 5;

interface Props extends PropsWithChildren {
  size: Size;
  scoringSystem: ScoringSystem;
  /** 1 shows the whole face. */
  zoom: number;
  onZoomChange(zoom: number): void;
  /** Called when the finger lifts inside the view. Lifting it outside cancels. */
  onPlot(point: Point): void;
}

/** A face that takes a tap, a drag with a magnifier, and a pinch. `children` are its layers. */
export function PlottingFace({
  size,
  scoringSystem,
  zoom,
  onZoomChange,
  onPlot,
  children,
}: Props) {
  const pinchStartRef = useRef({ zoom, anchor: FACE_CENTER });
  const [pinchedView, setPinchedView] = useState({ zoom, center: FACE_CENTER });
  const fullRadius = getScoringRadius(scoringSystem) * MISS_MARGIN_FACTOR;
  // A zoom that the parent set is centred on the face.
  const center = pinchedView.zoom === zoom ? pinchedView.center : FACE_CENTER;
  const viewport = createFaceViewport(size, fullRadius / zoom, center);

  const { gesture: press, ...touchProps } = usePlotGesture(size, touch =>
    onPlot(toFacePoint(viewport, touch)),
  );
  const pinch = usePinchGesture({
    runOnJS: true,
    onActivate: ({ focalX: x, focalY: y }) => {
      pinchStartRef.current = { zoom, anchor: toFacePoint(viewport, { x, y }) };
    },
    // The anchor stays between the fingers, so moving both of them pans.
    onUpdate: ({ scale, focalX: x, focalY: y, numberOfPointers }) => {
      if (numberOfPointers < 2) return;
      const { zoom: initialZoom, anchor } = pinchStartRef.current;
      const newZoom = clamp(initialZoom * scale, 1, MAX_ZOOM);
      const viewRadius = fullRadius / newZoom;
      const offset = toFacePoint(createFaceViewport(size, viewRadius), {
        x,
        y,
      });
      const maxPan = fullRadius - viewRadius;
      setPinchedView({
        zoom: newZoom,
        center: {
          x: clamp(anchor.x - offset.x, -maxPan, maxPan),
          y: clamp(anchor.y - offset.y, -maxPan, maxPan),
        },
      });
      onZoomChange(newZoom);
    },
  });

  return (
    <GestureDetector gesture={useSimultaneousGestures(press, pinch)}>
      <View collapsable={false} style={size}>
        <TargetFace scoringSystem={scoringSystem} viewport={viewport}>
          {children}
        </TargetFace>
        <Magnifier
          {...touchProps}
          scoringSystem={scoringSystem}
          viewport={viewport}
        >
          {children}
        </Magnifier>
      </View>
    </GestureDetector>
  );
}
