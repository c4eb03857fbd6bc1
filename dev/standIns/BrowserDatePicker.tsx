import type { DatePickerProps } from '../../src/platform/platformServices';
import { FONTS, RADIUS, SPACING, useTheme } from '../../src/theme';

export function BrowserDatePicker({
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps) {
  const { name, colors } = useTheme();
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      min={minimumDate}
      max={maximumDate}
      onChange={event => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        height: 48,
        padding: SPACING.md,
        border: `1px solid ${colors.border}`,
        borderRadius: RADIUS.default,
        background: colors.surface,
        color: colors.text,
        colorScheme: name,
        font: `16px ${FONTS.regular}`,
      }}
    />
  );
}
