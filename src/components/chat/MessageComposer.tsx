import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { useFieldStyles } from '../form/Field';
import { ThemedTextInput } from '../form/ThemedTextInput';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

const SEND_BUTTON_SIZE = 48;

interface Props {
  value: string;
  placeholder: string;
  /** Longer text is kept and flagged, never cut. */
  maxLength: number;
  onChange(text: string): void;
  /** Receives the trimmed text. The caller clears `value`; a rejection is shown in a toast. */
  onSend(text: string): unknown;
}

export function MessageComposer({
  value,
  placeholder,
  maxLength,
  onChange,
  onSend,
}: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const text = value.trim();
  const isTooLong = text.length > maxLength;

  return (
    <View style={styles.composer}>
      {isTooLong && (
        <AppText role="alert" variant="caption" color="error">
          {t('common.validation.tooLong', { max: maxLength })}
        </AppText>
      )}
      <View style={styles.row}>
        <ThemedTextInput
          multiline
          aria-label={t('common.message')}
          value={value}
          placeholder={placeholder}
          style={[fieldStyles.box, styles.input]}
          onChange={onChange}
        />
        <Tappable
          aria-label={t('common.send')}
          isDisabled={text === '' || isTooLong}
          style={styles.sendButton}
          onPress={() => onSend(text)}
        >
          {isBusy =>
            isBusy ? (
              <ActivityIndicator aria-hidden color={theme.colors.onPrimary} />
            ) : (
              <Icon icon={SendHorizontal} color="onPrimary" />
            )
          }
        </Tappable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  composer: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: { flex: 1, minWidth: 0, maxHeight: 120, paddingVertical: 10 },
  sendButton: {
    width: SEND_BUTTON_SIZE,
    height: SEND_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.default,
    backgroundColor: colors.primary,
  },
}));
