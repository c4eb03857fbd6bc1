import { useTranslation } from 'react-i18next';
import { addCalendarDays } from '../../../../core/calendarDate';
import { PLAN_PHASES } from '../../../../core/protocol/entities/training';
import {
  countPhaseWeeks,
  countPlanWeeks,
  listTrainingDates,
  MAX_PLAN_DAY_COUNT,
} from '../../../../core/training';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { BarList } from '../../../components/charts/BarList';
import { BowAndLevelFields } from '../../../components/form/BowAndLevelFields';
import { DateField } from '../../../components/form/DateField';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useIsOnline } from '../../../platform/useIsOnline';
import { usePlanWizard } from './usePlanWizard';
import { WeekdayFields } from './WeekdayFields';

export function PlanWizardScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { form, today, draftPlan } = usePlanWizard();

  return (
    <Screen
      title={t('training.wizard.title')}
      footer={
        <Button
          label={t('training.wizard.submit')}
          isDisabled={!isOnline}
          onPress={form.submitForm}
        />
      }
    >
      {!isOnline && (
        <Notice tone="warning" message={t('common.needsConnection')} />
      )}
      <BowAndLevelFields
        bowType={form.bindField('bowType')}
        level={form.bindField('level')}
      />
      <DateField
        {...form.bindField('eventDate')}
        label={t('training.wizard.eventDate')}
        hint={t('training.wizard.eventDateHint')}
        minimumDate={today}
        maximumDate={addCalendarDays(today, MAX_PLAN_DAY_COUNT)}
      />
      <WeekdayFields {...form.bindField('weekdays')} today={today} />
      {draftPlan && (
        <Card
          title={t('training.wizard.sessionCount', {
            count: listTrainingDates(draftPlan).length,
          })}
        >
          <BarList
            bars={PLAN_PHASES.flatMap(phase => {
              const count = countPhaseWeeks(draftPlan)[phase];
              return count === 0
                ? []
                : {
                    label: t(`training.plan.phases.${phase}`),
                    fraction: count / countPlanWeeks(draftPlan),
                    valueText: t('training.wizard.weekCount', { count }),
                  };
            })}
          />
          <AppText variant="caption" color="mutedText">
            {t('training.wizard.phasesHint')}
          </AppText>
        </Card>
      )}
    </Screen>
  );
}
