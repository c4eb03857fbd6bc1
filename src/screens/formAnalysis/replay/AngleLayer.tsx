import { G, Rect, Text } from 'react-native-svg';
import { listAngleMarks, type VisiblePose } from '../../../../core/formReplay';
import type { Handedness } from '../../../../core/protocol/entities/profile';
import { formatMeasureValue } from '../../../format/formNotes';
import { FONTS, OVERLAY_COLORS } from '../../../theme';
import { OutlinedPath } from '../pose/OutlinedPath';

const LABEL_SIZE = { width: 38, height: 18 };

/** Relative to the mark: its label's centre, and the line that its angle is measured from. */
const MARK_LAYOUTS = {
  bowElbow: { labelX: 0, labelY: -20, referencePath: '' },
  drawForearm: { labelX: -8, labelY: -20, referencePath: 'm-36 0h72' },
  trunk: { labelX: 42, labelY: -10, referencePath: 'm0 20v-90' },
};

interface Props {
  /** In view coordinates. */
  pose: VisiblePose;
  handedness: Handedness;
}

export function AngleLayer({ pose, handedness }: Props) {
  return listAngleMarks(pose, handedness).map(
    ({ name, position: { x, y }, degrees }) => {
      const { labelX, labelY, referencePath } = MARK_LAYOUTS[name];
      return (
        <G key={name} testID={`${name}Angle`}>
          <OutlinedPath
            isDashed
            path={`M${x} ${y}${referencePath}`}
            color={OVERLAY_COLORS.markerStroke}
            strokeWidth={1}
          />
          <Rect
            {...LABEL_SIZE}
            x={x + labelX - LABEL_SIZE.width / 2}
            y={y + labelY - LABEL_SIZE.height / 2}
            rx={4}
            fill={OVERLAY_COLORS.scrim}
          />
          <Text
            x={x + labelX}
            y={y + labelY + 4}
            textAnchor="middle"
            fontFamily={FONTS.semiBold}
            fontSize={12}
            fill={OVERLAY_COLORS.markerStroke}
          >
            {formatMeasureValue(degrees, 'degrees')}
          </Text>
        </G>
      );
    },
  );
}
