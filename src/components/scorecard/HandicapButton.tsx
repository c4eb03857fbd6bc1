import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../overlays/Sheet';
import { Tappable } from '../Tappable';

interface Props {
  handicap: number;
}

/** Shows `handicap`, and opens a sheet that explains the term. */
export function HandicapButton({ handicap }: Props) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const label = t('rounds.summary.handicap', { handicap });

  return (
    <>
      <Tappable style={styles.button} onPress={() => setIsSheetOpen(true)}>
        <AppText variant="button">{label}</AppText>
        <Icon icon={Info} color="accent" size={16} />
      </Tappable>
      {isSheetOpen && (
        <Sheet title={label} onClose={closeSheet}>
          <AppText color="mutedText" isCentered>
            {t('rounds.summary.handicapExplanation')}
          </AppText>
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
    gap: SPACING.xs,
  },
});
