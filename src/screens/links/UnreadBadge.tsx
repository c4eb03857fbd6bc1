import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { createThemedStyles } from '../../theme';

const MAX_DISPLAYED_COUNT = 99;

export function UnreadBadge({ count }: { count: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t('chat.unread', { count })}
      style={styles.badge}
    >
      <AppText variant="chip" color="onPrimary" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: 10,
    backgroundColor: colors.primary,
  },
}));
