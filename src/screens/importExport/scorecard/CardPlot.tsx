import { G } from 'react-native-svg';
import { calculateGrouping } from '../../../../core/scoring';
import type { PlottedGroup } from '../../../../core/statistics';
import { ArrowLayer } from '../../../components/face/ArrowLayer';
import { createFittedViewport } from '../../../components/face/faceViewport';
import { GroupLayer } from '../../../components/face/GroupLayer';
import { FaceShapes } from '../../../components/face/TargetFace';
import type { Box } from './cardLayout';
import { CardText } from './CardText';

const MAX_SMALL_PLOT_HEIGHT = 200;

interface Props {
  group: PlottedGroup;
  caption: string;
  box: Box;
}

export function CardPlot({ group, caption, box }: Props) {
  const { x, y, ...size } = box;
  const {
    arrows,
    stage: { scoringSystem },
  } = group;
  const grouping = calculateGrouping(arrows);
  const viewport = createFittedViewport(size, {
    scoringSystem,
    arrows,
    isZoomed: false,
  });
  return (
    <G transform={`translate(${x} ${y})`}>
      <FaceShapes scoringSystem={scoringSystem} viewport={viewport}>
        <ArrowLayer
          arrows={arrows}
          variant={size.height > MAX_SMALL_PLOT_HEIGHT ? 'small' : 'tiny'}
        />
        {grouping && <GroupLayer grouping={grouping} />}
      </FaceShapes>
      <CardText x={size.width / 2} y={size.height + 12} textAnchor="middle">
        {caption}
      </CardText>
    </G>
  );
}
