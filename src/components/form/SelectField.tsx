import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../theme';
import { AppText } from '../AppText';
import type { ChoiceProps } from '../ChipRow';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Field, useFieldStyles, type FieldProps } from './Field';

/** A dropdown. Null may be one of the options, to offer "none". */
export function SelectField<Value extends string | number | null>({
  options,
  value,
  getOptionLabel,
  onChange,
  ...fieldProps
}: FieldProps & ChoiceProps<Value>) {
  const { colors } = useTheme();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const dropdownRef = useRef<IDropdownRef>(null);
  const items = options.map(option => ({
    option,
    key: String(option),
    label: getOptionLabel(option),
  }));
  const selectedLabel = items.find(item => item.option === value)?.label ?? '';

  return (
    <Field {...fieldProps}>
      <View>
        {/* The library's trigger has no accessibility role, so it only anchors the list. */}
        <View aria-hidden style={styles.anchor}>
          <Dropdown
            ref={dropdownRef}
            data={items}
            labelField="label"
            valueField="key"
            value={String(value)}
            autoScroll={false}
            inverted={false}
            activeColor={colors.divider}
            style={fieldStyles.box}
            containerStyle={styles.list}
            renderItem={item => (
              <View style={[styles.row, styles.item]}>
                <AppText style={styles.label}>{item.label}</AppText>
                {item.option === value && <Icon icon={Check} color="accent" />}
              </View>
            )}
            onChange={item => onChange(item.option)}
          />
        </View>
        <Tappable
          aria-label={`${fieldProps.label}: ${selectedLabel}`}
          style={[fieldStyles.box, styles.row]}
          onPress={() => dropdownRef.current?.open()}
        >
          <AppText numberOfLines={1} style={[fieldStyles.text, styles.label]}>
            {selectedLabel}
          </AppText>
          <Icon icon={ChevronDown} />
        </Tappable>
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  anchor: { ...StyleSheet.absoluteFill, opacity: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  list: {
    // The library adds Android's status bar height, which edge-to-edge coordinates already include.
    top: -(StatusBar.currentHeight ?? 0),
    overflow: 'hidden',
    borderRadius: RADIUS.default,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  item: { minHeight: 48, padding: SPACING.md },
}));
