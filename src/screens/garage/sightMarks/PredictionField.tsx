import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SightCurve } from '../../../../core/equipment';
import { isInRange } from '../../../../core/isInRange';
import { convertRange, type DistanceUnit } from '../../../../core/units';
import { AppText } from '../../../components/AppText';
import { EqualColumns } from '../../../components/EqualColumns';
import { Field } from '../../../components/form/Field';
import { NumberField } from '../../../components/form/NumberField';
import { Notice } from '../../../components/Notice';
import { formatQuantity } from '../../../format/quantities';
import { i18n } from '../../../i18n';
import { SPACING } from '../../../theme';
import { formatSightSetting } from './formatMark';
import type { SightMarksState } from './useSightMarks';

function describeRefusal(
  curve: SightCurve | null,
  distanceM: number,
  unit: DistanceUnit,
): string {
  if (!curve) return i18n.t('garage.sightMarks.refusals.tooFewMarks');
  if (isInRange(distanceM, curve.predictionRangeM))
    return i18n.t('garage.sightMarks.refusals.reversed');
  const { min, max } = convertRange(curve.predictionRangeM, 'm', unit);
  return i18n.t('garage.sightMarks.refusals.outsideRange', {
    min,
    max: formatQuantity(max, i18n.t(`common.units.${unit}`)),
  });
}

export function PredictionField({ curve, distance, setting }: SightMarksState) {
  const { t } = useTranslation();
  return (
    <>
      <EqualColumns>
        <NumberField
          {...distance.fieldProps}
          label={t('garage.sightMarks.predictFor')}
        />
        <View role="status" aria-live="polite" style={styles.result}>
          {setting && (
            <Field
              label={t(
                setting.isMeasured
                  ? 'garage.sightMarks.measured'
                  : 'garage.sightMarks.predicted',
              )}
            >
              <AppText
                variant="total"
                color={setting.isMeasured ? 'text' : 'accent'}
                maxFontSizeMultiplier={1}
              >
                {formatSightSetting(setting)}
              </AppText>
            </Field>
          )}
        </View>
      </EqualColumns>
      {distance.baseValue !== null && !setting && (
        <Notice
          tone="warning"
          message={describeRefusal(curve, distance.baseValue, distance.unit)}
        />
      )}
      {setting?.uncertainty && (
        <Notice
          tone="info"
          message={t(`garage.sightMarks.uncertainties.${setting.uncertainty}`)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  result: { paddingLeft: SPACING.sm },
});
