import { scaleLinear } from 'd3-scale';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Swords from 'lucide-react-native/icons/swords';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../theme';
import { PurchaseControls } from './PurchaseControls';
import { usePaywall } from './usePaywall';
import { usePremiumStatusText } from './usePremiumStatusText';

const BENEFITS = [
  { name: 'form', icon: Video },
  { name: 'coach', icon: Sparkles },
  { name: 'plans', icon: CalendarCheck },
  { name: 'arena', icon: Swords },
] as const;

/** From the window height, so that every benefit is in view on a small phone. */
const getLogoSize = scaleLinear([640, 932], [60, 160]).clamp(true);

export function PaywallScreen() {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const paywall = usePaywall();
  const statusText = usePremiumStatusText();
  const { isPremium, isWaiting, errorMessage } = paywall;

  return (
    <Screen
      title={t('premium.title')}
      footer={
        <>
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          {!isPremium && <PurchaseControls {...paywall} />}
          <Button
            variant="text"
            label={t('premium.restore')}
            isDisabled={isWaiting}
            onPress={paywall.restorePurchase}
          />
        </>
      }
    >
      <View style={styles.header}>
        <Logo size={getLogoSize(height)} />
        <AppText variant="heading">{t('premium.headline')}</AppText>
      </View>
      {statusText && (
        <Notice tone={isPremium ? 'success' : 'info'} message={statusText} />
      )}
      <View style={styles.benefits}>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`premium.benefits.${name}.title`)}
            subtitle={t(`premium.benefits.${name}.detail`)}
          />
        ))}
      </View>
      <AppText variant="caption" color="mutedText" isCentered>
        {t('premium.freeFeatures')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  benefits: { gap: SPACING.xs },
});
