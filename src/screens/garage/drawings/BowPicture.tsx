import { useTranslation } from 'react-i18next';
import { G, Text } from 'react-native-svg';
import type { MeasurementName } from '../../../../core/protocol/entities/garage';
import type { SetupValues } from '../../../data/garage/setupActions';
import { FONTS, useTheme } from '../../../theme';
import { getValidMeasurement, useMeasurementText } from '../measurements';
import { BowShape } from './BowShape';
import { Drawing } from './Drawing';

const HEIGHT = 170;
const CALLOUT_SPACING = 48;
const CALLOUT_NAMES = [
  'drawWeightLb',
  'braceHeightCm',
  'arrowLengthIn',
] as const;

interface CalloutProps {
  name: MeasurementName;
  value: number;
  y: number;
}

function Callout({ name, value, y }: CalloutProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const text = useMeasurementText(name, value);
  return (
    <G transform={`translate(206 ${y})`}>
      <Text fill={colors.text} fontFamily={FONTS.bold} fontSize={18}>
        {text}
      </Text>
      <Text y={16}>{t(`garage.fields.${name}`)}</Text>
    </G>
  );
}

interface Props {
  setup: Pick<SetupValues, 'bowType'> & Partial<SetupValues>;
}

/** The bow, beside those of its main measurements that are known. */
export function BowPicture({ setup }: Props) {
  const { t } = useTranslation();
  const callouts = CALLOUT_NAMES.flatMap(name => {
    const value = getValidMeasurement(setup, name);
    return value === null ? [] : { name, value };
  });
  const firstY = (HEIGHT - (callouts.length - 1) * CALLOUT_SPACING) / 2;
  return (
    <Drawing label={t(`common.bowTypes.${setup.bowType}`)} height={HEIGHT}>
      <G
        transform={`translate(${callouts.length > 0 ? 52 : 124} ${HEIGHT / 2}) scale(0.84)`}
      >
        <BowShape bowType={setup.bowType} />
      </G>
      {callouts.map((callout, index) => (
        <Callout
          key={callout.name}
          {...callout}
          y={firstY + index * CALLOUT_SPACING}
        />
      ))}
    </Drawing>
  );
}
