import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useEffectEvent,
  useRef,
  type PropsWithChildren,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { AppText } from '../AppText';

const ANIMATION_CONFIG = { duration: 200 };

interface Props extends PropsWithChildren {
  title: string;
  /** Called on a swipe down, a tap outside or Android's back button. Unmount the sheet in it. */
  onClose(): void;
}

/** A modal bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const handleBackPress = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBackPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // The library also reports the dismissal that follows an unmount.
      onDismiss={() => modalRef.current && onClose()}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.content,
            { paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel={t('common.dismiss')}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.65}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(colors => ({
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.default * 2,
    borderTopRightRadius: RADIUS.default * 2,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACING.md,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
