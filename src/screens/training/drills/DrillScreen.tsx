import { useTranslation } from 'react-i18next';
import { getDrill } from '../../../../core/training';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { useLinks } from '../../../data/links/linkQueries';
import { useAppNavigation, useRouteParams } from '../../../navigation/hooks';
import { ShotTimerButton } from '../timer/ShotTimerButton';
import { DrillDetails } from './DrillDetails';

export function DrillScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { drillId, archerId } = useRouteParams<'Drill'>();
  const studentLinks = useLinks('student');
  const linkIds = studentLinks
    .filter(link => link.peer.id === archerId)
    .map(link => link.id);

  return (
    <Screen
      title={t('training.drill.title')}
      headerActions={<ShotTimerButton />}
      footer={
        studentLinks.length > 0 && (
          <Button
            label={t('academy.assignments.assignThis')}
            onPress={() =>
              navigation.navigate('AssignDrill', { linkIds, drillId })
            }
          />
        )
      }
    >
      <DrillDetails drill={getDrill(drillId)} />
    </Screen>
  );
}
