import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { useAppNavigation } from '../../../navigation/hooks';
import { createThemedStyles, MIN_TOUCH_SIZE, SPACING } from '../../../theme';

export function HelpLink() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Tappable
      style={useStyles().link}
      onPress={() => navigation.navigate('MentalHelp')}
    >
      <Icon icon={LifeBuoy} color="accent" size={18} />
      <AppText variant="chip" color="accent">
        {t('mental.help.title')}
      </AppText>
    </Tappable>
  );
}

const useStyles = createThemedStyles(colors => ({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
