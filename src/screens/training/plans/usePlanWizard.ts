import { useTranslation } from 'react-i18next';
import { addCalendarDays } from '../../../../core/calendarDate';
import { DAYS_PER_WEEK } from '../../../../core/durations';
import type { Level } from '../../../../core/protocol/entities/profile';
import { planInputsSchema } from '../../../../core/protocol/plans';
import {
  distributeWeekdays,
  getDefaultDaysPerWeek,
  getEventDateError,
  LEVEL_WEEKLY_ARROWS,
} from '../../../../core/training';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { useForm } from '../../../components/form/useForm';
import { useDialogs } from '../../../components/overlays/DialogProvider';
import { useAccount, useProfile } from '../../../data/contexts';
import { currentPlanQuery } from '../../../data/training/planQueries';
import { requestPlan } from '../../../data/training/trainingRequests';
import { useAppNavigation } from '../../../navigation/hooks';
import { usePlatform } from '../../../platform/PlatformContext';
import { useToday } from '../../../platform/useToday';

const DEFAULT_WEEK_COUNT = 8;

export function usePlanWizard(recordedWeeklyCount: number | null) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = useAccount();
  const { bowType, level } = useProfile();
  const { clock } = usePlatform();
  const { requestConfirmation } = useDialogs();
  const today = useToday();

  const schema = planInputsSchema.superRefine(({ eventDate }, context) => {
    const errorCode = getEventDateError({ startDate: today, eventDate });
    if (errorCode)
      context.addIssue({
        code: 'custom',
        path: ['eventDate'],
        message: t(`errors.${errorCode}`),
      });
  });

  async function confirmReplacement(): Promise<boolean> {
    const currentPlan = await currentPlanQuery.readData(account.store.records);
    if (!currentPlan || currentPlan.eventDate < today) return true;
    return requestConfirmation({
      title: t('training.wizard.replace.title'),
      message: t('training.plan.delete.message'),
      confirmLabel: t('training.wizard.replace.action'),
      isDestructive: true,
    });
  }

  const getDefaultVolume = (planLevel: Level) =>
    recordedWeeklyCount ?? LEVEL_WEEKLY_ARROWS[planLevel].min;

  const form = useForm({
    schema,
    initialValues: {
      bowType,
      level,
      eventDate: addCalendarDays(today, DEFAULT_WEEK_COUNT * DAYS_PER_WEEK),
      initialWeeklyArrowCount: getDefaultVolume(level) as number | null,
      weekdays: distributeWeekdays(
        getDefaultDaysPerWeek(level, getDefaultVolume(level)),
        today,
      ),
    },
    async onSubmit(inputs) {
      if (!(await confirmReplacement())) return;
      await requestPlan(account, inputs, clock.getNow());
      navigation.goBack();
    },
  });
  useDiscardGuard(form.hasUnsavedChanges);

  /** The weekly volume follows the level until the archer edits it. */
  function changeLevel(newLevel: Level) {
    const { initialWeeklyArrowCount, level: previousLevel } = form.values;
    form.changeValues({
      level: newLevel,
      ...(initialWeeklyArrowCount === getDefaultVolume(previousLevel) && {
        initialWeeklyArrowCount: getDefaultVolume(newLevel),
      }),
    });
  }

  const inputs = schema.safeParse(form.values).data;
  return {
    form,
    today,
    changeLevel,
    draftPlan: inputs ? { ...inputs, startDate: today } : null,
  };
}
