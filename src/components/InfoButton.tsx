import Info from 'lucide-react-native/icons/info';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Sheet } from './overlays/Sheet';
import { Tappable } from './Tappable';

interface Props extends PropsWithChildren {
  label: string;
}

/** Shows `label`, and opens a sheet with `children` as its explanation. */
export function InfoButton({ label, children }: Props) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <Tappable style={styles.button} onPress={() => setIsSheetOpen(true)}>
        <AppText variant="button">{label}</AppText>
        <Icon icon={Info} color="accent" size={16} />
      </Tappable>
      {isSheetOpen && (
        <Sheet title={label} onClose={closeSheet}>
          {children}
          <Button label={t('common.done')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
