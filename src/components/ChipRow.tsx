import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Chip } from './Chip';

interface RowProps extends PropsWithChildren, AccessibilityProps {
  isCentered?: boolean;
}

/** Lays out chips, wrapping onto further lines. */
export function ChipRow({ isCentered, ...viewProps }: RowProps) {
  return (
    <View {...viewProps} style={[styles.row, isCentered && styles.centered]} />
  );
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Value[];
  value: NoInfer<Value> | null;
  getOptionLabel(option: Value): string;
  onChange(value: NoInfer<Value>): unknown;
}

/** Chips of which one is selected. */
export function ChoiceChips<Value extends string | number>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
  isCentered,
}: ChoiceProps<Value> & Pick<RowProps, 'isCentered'>) {
  return (
    <ChipRow role="radiogroup" aria-label={label} isCentered={isCentered}>
      {options.map(option => (
        <Chip
          key={option}
          role="radio"
          label={getOptionLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}

interface LayerProps<Layer extends string> {
  /** One chip is shown for each key, in key order. */
  layers: Record<Layer, boolean>;
  getLayerLabel(layer: Layer): string;
  onChange(layers: Record<Layer, boolean>): void;
}

/** Chips that toggle the layers of the picture above them. */
export function LayerChips<Layer extends string>({
  layers,
  getLayerLabel,
  onChange,
}: LayerProps<Layer>) {
  return (
    <ChipRow isCentered>
      {(Object.keys(layers) as Layer[]).map(layer => (
        <Chip
          key={layer}
          role="checkbox"
          label={getLayerLabel(layer)}
          isSelected={layers[layer]}
          onPress={() => onChange({ ...layers, [layer]: !layers[layer] })}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  centered: { justifyContent: 'center' },
});
