import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import { parseCalendarDate, toCalendarDate } from '../../../core/calendarDate';
import { Button } from '../../components/Button';
import { formatDate } from '../../format/dates';
import { useTheme } from '../../theme';
import type { DatePickerProps } from '../platformServices';

/** The system date picker: inline on iOS, and a dialog behind a button on Android. */
export function NativeDatePicker({
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps) {
  const theme = useTheme();
  const options = {
    value: parseCalendarDate(value),
    minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseCalendarDate(maximumDate) : undefined,
    onValueChange: (_event: unknown, date: Date) =>
      onChange(toCalendarDate(date)),
  };

  return Platform.OS === 'android' ? (
    <Button
      variant="secondary"
      label={formatDate(value)}
      onPress={() => DateTimePickerAndroid.open(options)}
    />
  ) : (
    <DateTimePicker
      {...options}
      accessibilityLabel={label}
      display="compact"
      themeVariant={theme.name}
      style={styles.inlinePicker}
    />
  );
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'flex-start' },
});
