import { range, xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DAYS_PER_WEEK } from '../../../../core/durations';
import { distributeWeekdays } from '../../../../core/training';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import type { FieldBinding } from '../../../components/form/useForm';
import { formatWeekday } from './planText';

const DAY_NUMBERS = range(1, DAYS_PER_WEEK + 1);

interface Props extends FieldBinding<number[]> {
  today: string;
}

/** The days per week and the weekdays: two views of one value. */
export function WeekdayFields({
  value: weekdays,
  error,
  today,
  onChange,
}: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Field label={t('training.wizard.daysPerWeek')}>
        <View
          role="radiogroup"
          aria-label={t('training.wizard.daysPerWeek')}
          style={styles.row}
        >
          {DAY_NUMBERS.map(dayCount => (
            <Chip
              key={dayCount}
              role="radio"
              label={String(dayCount)}
              isSelected={dayCount === weekdays.length}
              onPress={() => onChange(distributeWeekdays(dayCount, today))}
            />
          ))}
        </View>
      </Field>
      <Field
        label={t('training.wizard.weekdays')}
        error={error && t('training.wizard.noWeekdays')}
      >
        <View style={styles.row}>
          {DAY_NUMBERS.map(weekday => (
            <Chip
              key={weekday}
              role="checkbox"
              label={formatWeekday(weekday, 'EEEEEE')}
              accessibleLabel={formatWeekday(weekday, 'EEEE')}
              isSelected={weekdays.includes(weekday)}
              onPress={() => onChange(xor(weekdays, [weekday]))}
            />
          ))}
        </View>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
