import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_ROUTINE_STEP_LENGTH } from '../../../../core/protocol/entities/mental';
import { AppText } from '../../../components/AppText';
import { useFieldStyles } from '../../../components/form/Field';
import { ThemedTextInput } from '../../../components/form/ThemedTextInput';
import { IconButton } from '../../../components/IconButton';
import { SPACING } from '../../../theme';

interface Props {
  text: string;
  /** From 1. */
  number: number;
  isLast: boolean;
  onChange(text: string): void;
  onMove(offset: number): void;
  onRemove(): void;
}

export function StepEditor({
  text,
  number,
  isLast,
  onChange,
  onMove,
  onRemove,
}: Props) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const label = t('mental.routines.step', { number });
  return (
    <View style={[fieldStyles.box, styles.box]}>
      <View style={styles.header}>
        <AppText variant="chip" color="accent" style={styles.label}>
          {label}
        </AppText>
        <IconButton
          icon={ArrowUp}
          color="mutedText"
          label={t('mental.routines.moveUp', { number })}
          isDisabled={number === 1}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon={ArrowDown}
          color="mutedText"
          label={t('mental.routines.moveDown', { number })}
          isDisabled={isLast}
          onPress={() => onMove(1)}
        />
        <IconButton
          icon={X}
          color="mutedText"
          label={t('mental.routines.removeStep', { number })}
          onPress={onRemove}
        />
      </View>
      <ThemedTextInput
        multiline
        scrollEnabled={false}
        aria-label={label}
        value={text}
        maxLength={MAX_ROUTINE_STEP_LENGTH}
        placeholder={t('mental.routines.stepPlaceholder')}
        submitBehavior="blurAndSubmit"
        style={styles.input}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 0 },
  header: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  input: {
    minHeight: 44,
    padding: 0,
    marginRight: SPACING.md,
    marginBottom: SPACING.xs,
    verticalAlign: 'top',
  },
});
