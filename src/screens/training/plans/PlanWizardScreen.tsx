import { useTranslation } from 'react-i18next';
import { addCalendarDays } from '../../../../core/calendarDate';
import {
  PLAN_ARROW_COUNT_RANGE,
  PLAN_PHASES,
} from '../../../../core/protocol/entities/training';
import {
  calculateFirstSessionArrowCount,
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
import { NumberField } from '../../../components/form/NumberField';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenLoader } from '../../../components/ScreenLoader';
import { createRecentVolumeQuery } from '../../../data/training/planQueries';
import { useIsOnline } from '../../../platform/useIsOnline';
import { useToday } from '../../../platform/useToday';
import { usePlanWizard } from './usePlanWizard';
import { WeekdayFields } from './WeekdayFields';

export function PlanWizardScreen() {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <ScreenLoader
      title={t('training.wizard.title')}
      query={createRecentVolumeQuery(today)}
    >
      {count => <PlanWizard recordedWeeklyCount={count} />}
    </ScreenLoader>
  );
}

interface Props {
  recordedWeeklyCount: number | null;
}

function PlanWizard({ recordedWeeklyCount }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { form, today, changeLevel, draftPlan } =
    usePlanWizard(recordedWeeklyCount);
  const sessionArrowCount = draftPlan
    ? calculateFirstSessionArrowCount(draftPlan)
    : 0;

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
        level={{ ...form.bindField('level'), onChange: changeLevel }}
      />
      <DateField
        {...form.bindField('eventDate')}
        label={t('training.wizard.eventDate')}
        hint={t('training.wizard.eventDateHint')}
        minimumDate={today}
        maximumDate={addCalendarDays(today, MAX_PLAN_DAY_COUNT)}
      />
      <NumberField
        {...form.bindField('initialWeeklyArrowCount')}
        label={t('training.wizard.volume')}
        hint={
          recordedWeeklyCount === null
            ? t('training.wizard.assumedVolumeHint')
            : t('training.wizard.recordedVolumeHint', {
                arrowCount: recordedWeeklyCount,
              })
        }
        range={PLAN_ARROW_COUNT_RANGE}
        isInteger
      />
      <WeekdayFields {...form.bindField('weekdays')} today={today} />
      {draftPlan && (
        <Card
          title={t('training.wizard.sessionCount', {
            count: listTrainingDates(draftPlan).length,
          })}
        >
          <AppText>
            {t('training.wizard.startingVolume', {
              sessionArrowCount,
              weeklyArrowCount: sessionArrowCount * draftPlan.weekdays.length,
            })}
          </AppText>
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
