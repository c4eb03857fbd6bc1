import { StyleSheet, View } from 'react-native';
import type { OptionalPosition, ScoringSystem } from '../../../core/scoring';
import { RADIUS } from '../../theme';
import { ArrowLayer } from './ArrowLayer';
import { createFittedViewport } from './faceViewport';
import { TargetFace } from './TargetFace';

interface Props {
  scoringSystem: ScoringSystem;
  diameter: number;
  /** If any has a position, the picture zooms in on the group. */
  arrows?: readonly OptionalPosition[];
}

export function FaceThumbnail({ scoringSystem, diameter, arrows = [] }: Props) {
  const size = { width: diameter, height: diameter };
  const viewport = createFittedViewport(size, {
    scoringSystem,
    arrows,
    isZoomed: true,
  });
  return (
    <View aria-hidden style={[size, styles.thumbnail]}>
      <TargetFace scoringSystem={scoringSystem} viewport={viewport}>
        <ArrowLayer arrows={arrows} variant="tiny" />
      </TargetFace>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { overflow: 'hidden', borderRadius: RADIUS.default },
});
