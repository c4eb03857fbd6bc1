import { useTranslation } from 'react-i18next';
import { addCalendarDays } from '../../../../core/calendarDate';
import { DAYS_PER_WEEK } from '../../../../core/durations';
import { planInputsSchema } from '../../../../core/protocol/plans';
import {
  distributeWeekdays,
  getEventDateError,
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
const DEFAULT_DAYS_PER_WEEK = { beginner: 2, club: 3, competitive: 4 };

export function usePlanWizard() {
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

  const form = useForm({
    schema,
    initialValues: {
      bowType,
      level,
      eventDate: addCalendarDays(today, DEFAULT_WEEK_COUNT * DAYS_PER_WEEK),
      weekdays: distributeWeekdays(DEFAULT_DAYS_PER_WEEK[level], today),
    },
    async onSubmit(inputs) {
      if (!(await confirmReplacement())) return;
      await requestPlan(account, inputs, clock.getNow());
      navigation.goBack();
    },
  });
  useDiscardGuard(form.hasUnsavedChanges);

  const inputs = schema.safeParse(form.values).data;
  return {
    form,
    today,
    draftPlan: inputs ? { ...inputs, startDate: today } : null,
  };
}
