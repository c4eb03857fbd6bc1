import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Path, Rect, Text } from 'react-native-svg';
import { joinParts } from '../../../format/text';
import { useTheme } from '../../../theme';
import { ArrowShape } from '../drawings/ArrowShape';
import { Drawing } from '../drawings/Drawing';
import { formatMark } from './formatMark';

const HEIGHT = 130;
const STRING_X = 76;
const ARROW_Y = 24;
const HAND_Y = 70;
const FINGER_WIDTH = 16;
const FINGER_COUNT = 3;

/** A hand on the string below the arrow. `mark` labels the gap, which is not to scale. */
export function CrawlPicture({ mark }: { mark?: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Drawing label={t('garage.sightMarks.crawlPicture')} height={HEIGHT}>
      <Path
        d={`M${STRING_X} 0V${HEIGHT}`}
        stroke={colors.mutedText}
        strokeWidth={2}
      />
      <ArrowShape x={STRING_X} y={ARROW_Y} length={215} />
      <Path
        d={`M0 ${HAND_Y + 8}l24 -8h20v${FINGER_COUNT * FINGER_WIDTH - 2}h-20l-24 -4Z`}
        fill={colors.accent}
      />
      {range(FINGER_COUNT).map(index => (
        <Rect
          key={index}
          x={STRING_X - 46}
          y={HAND_Y + index * FINGER_WIDTH}
          width={56}
          height={FINGER_WIDTH - 2}
          rx={7}
          fill={colors.accent}
        />
      ))}
      <Path
        d={`M${STRING_X + 14} ${HAND_Y}h48`}
        stroke={colors.mutedText}
        strokeDasharray="3 3"
      />
      <Path
        d={`M${STRING_X + 66} ${ARROW_Y + 5}h12m-6 0V${HAND_Y}m-6 0h12`}
        stroke={colors.success}
        strokeWidth={2}
      />
      <Text x={STRING_X + 84} y={(ARROW_Y + HAND_Y) / 2 + 7} fill={colors.text}>
        {joinParts(
          t('garage.sightMarks.crawl'),
          mark !== undefined && formatMark(mark),
        )}
      </Text>
    </Drawing>
  );
}
