import { View } from 'react-native';
import {
  getScoringRadius,
  type OptionalPosition,
  type ScoringSystem,
} from '../../../core/scoring';
import { ArrowLayer } from './ArrowLayer';
import { createFaceViewport } from './faceViewport';
import { TargetFace } from './TargetFace';

interface Props {
  scoringSystem: ScoringSystem;
  diameter: number;
  arrows?: readonly OptionalPosition[];
}

export function FaceThumbnail({ scoringSystem, diameter, arrows = [] }: Props) {
  const size = { width: diameter, height: diameter };
  const viewport = createFaceViewport(
    size,
    getScoringRadius(scoringSystem) * 1.02,
  );
  return (
    <View aria-hidden style={size}>
      <TargetFace scoringSystem={scoringSystem} viewport={viewport}>
        <ArrowLayer arrows={arrows} variant="tiny" />
      </TargetFace>
    </View>
  );
}
