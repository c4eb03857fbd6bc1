import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { getDrill } from '../../../../core/training';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { useAppNavigation, useRouteParams } from '../../../navigation/hooks';
import { DrillDetails } from './DrillDetails';

export function DrillScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { drillId } = useRouteParams<'Drill'>();
  return (
    <Screen
      title={t('training.drill.title')}
      headerActions={
        <IconButton
          icon={Timer}
          label={t('training.timer.title')}
          onPress={() => navigation.navigate('ShotTimer')}
        />
      }
    >
      <DrillDetails drill={getDrill(drillId)} />
    </Screen>
  );
}
