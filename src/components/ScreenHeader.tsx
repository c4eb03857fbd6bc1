import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useLayoutSize } from './useLayoutSize';

/** The title has one line, and a larger scale would truncate it. */
const MAX_TITLE_FONT_SCALE = 1.05;

interface Props {
  title: string;
  actions?: ReactNode;
}

export function ScreenHeader({ title, actions }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstScreen = useNavigationState(
    state => state.routes[0]?.key === route.key,
  );
  const [actionsSize, handleActionsLayout] = useLayoutSize();

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {!isFirstScreen && (
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
      </View>
      <AppText
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View
        style={[
          styles.side,
          styles.endSide,
          { minWidth: Math.max(actionsSize?.width ?? 0, MIN_TOUCH_SIZE) },
        ]}
      >
        <View style={styles.actions} onLayout={handleActionsLayout}>
          {actions}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  // Equal sides centre the title until it needs their space.
  side: { flex: 1, minWidth: MIN_TOUCH_SIZE, flexDirection: 'row' },
  endSide: { justifyContent: 'flex-end' },
  actions: { flexDirection: 'row' },
  title: { flexShrink: 1 },
});
