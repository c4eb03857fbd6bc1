import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useAppNavigation } from '../../../navigation/hooks';

export function ShotTimerButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={Timer}
      label={t('training.timer.title')}
      onPress={() => navigation.navigate('ShotTimer')}
    />
  );
}
