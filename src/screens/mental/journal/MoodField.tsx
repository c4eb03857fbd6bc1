import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MOODS, type Mood } from '../../../../core/protocol/entities/mental';
import { AppText } from '../../../components/AppText';
import { Field } from '../../../components/form/Field';
import type { FieldBinding } from '../../../components/form/useForm';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { createThemedStyles, RADIUS, SPACING } from '../../../theme';

export const MOOD_ICONS: Record<Mood, LucideIcon> = {
  1: CloudLightning,
  2: CloudRain,
  3: Cloud,
  4: CloudSun,
  5: Sun,
};

export function MoodField({
  value,
  error,
  onChange,
}: FieldBinding<Mood | null>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('mental.journal.mood');
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {MOODS.map(mood => {
          const isSelected = mood === value;
          const color = isSelected ? 'onPrimary' : 'mutedText';
          return (
            <Tappable
              key={mood}
              role="radio"
              aria-checked={isSelected}
              isRepeatable
              style={[styles.option, isSelected && styles.selectedOption]}
              onPress={() => onChange(mood)}
            >
              <Icon icon={MOOD_ICONS[mood]} color={color} size={26} />
              <AppText variant="chip" color={color}>
                {t(`mental.journal.moods.mood${mood}`)}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: 6 },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.default,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
}));
