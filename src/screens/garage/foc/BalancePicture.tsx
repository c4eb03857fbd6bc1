import { useTranslation } from 'react-i18next';
import { Path, Rect, Text } from 'react-native-svg';
import {
  USUAL_FOC_RANGE_PERCENT,
  type FrontOfCenter,
} from '../../../../core/equipment';
import { useTheme } from '../../../theme';
import { ArrowShape } from '../drawings/ArrowShape';
import { Drawing } from '../drawings/Drawing';

const NOCK_X = 24;
const ARROW_LENGTH = 264;
const ARROW_Y = 66;

function getBalanceX(focPercent: number): number {
  return NOCK_X + ARROW_LENGTH * (0.5 + focPercent / 100);
}

/** An arrow on a fulcrum, with the zone in which it usually balances. */
export function BalancePicture({ foc }: { foc: FrontOfCenter | null }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const middleX = getBalanceX(0);
  const zoneLeft = getBalanceX(USUAL_FOC_RANGE_PERCENT.min);
  const zoneRight = getBalanceX(USUAL_FOC_RANGE_PERCENT.max);
  return (
    <Drawing label={t('garage.foc.picture')} height={136}>
      <Rect
        x={zoneLeft}
        y={ARROW_Y - 28}
        width={zoneRight - zoneLeft}
        height={56}
        rx={4}
        fill={colors.success}
        opacity={0.25}
      />
      <Text x={zoneLeft} y={ARROW_Y - 36} fill={colors.success}>
        {t('garage.foc.usualZone', USUAL_FOC_RANGE_PERCENT)}
      </Text>
      <Path
        d={`M${middleX} ${ARROW_Y - 28}v56`}
        stroke={colors.mutedText}
        strokeDasharray="4 3"
      />
      <Text x={middleX + 4} y={ARROW_Y - 36} textAnchor="end">
        {t('garage.foc.middle')}
      </Text>
      <ArrowShape x={NOCK_X} y={ARROW_Y} length={ARROW_LENGTH} />
      {foc && (
        <>
          <Path
            d={`M${getBalanceX(foc.percent)} ${ARROW_Y + 3}l-12 31h24Z`}
            fill={foc.rating === 'usual' ? colors.accent : colors.warning}
          />
          <Text
            x={getBalanceX(foc.percent)}
            y={ARROW_Y + 51}
            textAnchor="middle"
            fill={colors.text}
          >
            {t('garage.fields.balancePointIn')}
          </Text>
        </>
      )}
    </Drawing>
  );
}
