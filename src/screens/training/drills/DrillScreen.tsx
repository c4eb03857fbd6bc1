import { useTranslation } from 'react-i18next';
import { getDrill } from '../../../../core/training';
import { Screen } from '../../../components/Screen';
import { useRouteParams } from '../../../navigation/hooks';
import { ShotTimerButton } from '../timer/ShotTimerButton';
import { DrillDetails } from './DrillDetails';

export function DrillScreen() {
  const { t } = useTranslation();
  const { drillId } = useRouteParams<'Drill'>();
  return (
    <Screen
      title={t('training.drill.title')}
      headerActions={<ShotTimerButton />}
    >
      <DrillDetails drill={getDrill(drillId)} />
    </Screen>
  );
}
