import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { CoachReportView } from './CoachReportView';
import { useDeepDive } from './useDeepDive';

export function DeepDiveScreen() {
  const { t } = useTranslation();
  const { reportQuery, hasActivePlan, openPlan } = useDeepDive();
  return (
    <Screen
      title={t('training.coach.title')}
      footer={
        reportQuery.isSuccess && (
          <Button
            variant={reportQuery.data.priority ? 'primary' : 'secondary'}
            label={t(
              hasActivePlan ? 'training.plan.open' : 'training.plan.create',
            )}
            onPress={openPlan}
          />
        )
      }
    >
      <QueryContent query={reportQuery}>
        {({ body }) => <CoachReportView report={body} />}
      </QueryContent>
    </Screen>
  );
}
