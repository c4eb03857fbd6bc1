import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  BowSetup,
  MeasurementName,
} from '../../../../core/protocol/entities/garage';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SPACING } from '../../../theme';
import { isMeasurementName, useMeasurementText } from '../measurements';

const SECTIONS = [
  {
    section: 'bow',
    names: ['riser', 'limbs', 'drawWeightLb', 'drawLengthIn', 'bowSpeedFps'],
  },
  { section: 'tune', names: ['braceHeightCm', 'tillerMm', 'nockingPointMm'] },
  {
    section: 'arrows',
    names: [
      'arrowModel',
      'spine',
      'arrowLengthIn',
      'pointGrain',
      'balancePointIn',
      'fletching',
    ],
  },
  { section: 'wind', names: ['cmPerClick', 'windFactor'] },
] as const;

type FieldName = (typeof SECTIONS)[number]['names'][number];

function isFieldShown(setup: BowSetup, name: FieldName): boolean {
  if (name === 'bowSpeedFps' && setup.bowType !== 'compound') return false;
  return setup[name] !== null && setup[name] !== '';
}

function MeasurementText({
  name,
  value,
}: {
  name: MeasurementName;
  value: number;
}) {
  return useMeasurementText(name, value);
}

/** The fields of `setup` that are filled in, by section. */
export function SetupSpecification({ setup }: { setup: BowSetup }) {
  const { t } = useTranslation();
  return (
    <>
      {SECTIONS.map(({ section, names }) => {
        const shownNames = names.filter(name => isFieldShown(setup, name));
        if (shownNames.length === 0) return null;
        return (
          <Card key={section} title={t(`garage.sections.${section}`)}>
            {shownNames.map(name => (
              <View key={name} accessible style={styles.row}>
                <AppText color="mutedText">
                  {t(`garage.fields.${name}`)}
                </AppText>
                <AppText style={styles.value}>
                  {isMeasurementName(name) ? (
                    <MeasurementText name={name} value={Number(setup[name])} />
                  ) : (
                    setup[name]
                  )}
                </AppText>
              </View>
            ))}
          </Card>
        );
      })}
      {setup.notes !== '' && (
        <Card title={t('garage.fields.notes')}>
          <AppText>{setup.notes}</AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  value: { flex: 1, textAlign: 'right' },
});
