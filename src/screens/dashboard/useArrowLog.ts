import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../../core/calendarDate';
import {
  arrowLogFieldsSchema,
  type ArrowLog,
} from '../../../core/protocol/entities/dashboard';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useForm } from '../../components/form/useForm';
import { useToast } from '../../components/overlays/ToastContext';
import { useAccount } from '../../data/contexts';
import { recentArrowLogsQuery } from '../../data/dashboard/dashboardQueries';
import { useLocalQuery } from '../../data/useLocalQuery';
import { useAppNavigation } from '../../navigation/hooks';
import { usePlatform } from '../../platform/PlatformContext';
import { createRoundContextSchema } from '../rounds/roundContextSchema';
import { useLogArrows } from './useLogArrows';

export function useArrowLog() {
  const { t } = useTranslation();
  const { store } = useAccount();
  const now = usePlatform().clock.getNow();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const logArrows = useLogArrows(navigation.goBack);

  const form = useForm({
    schema: arrowLogFieldsSchema.extend({
      date: createRoundContextSchema(now).shape.date,
    }),
    initialValues: {
      arrowCount: null as number | null,
      date: toCalendarDate(now),
    },
    onSubmit: logArrows,
  });
  useDiscardGuard(form.hasUnsavedChanges);

  async function deleteLog(log: ArrowLog) {
    const { id, date, arrowCount } = log;
    await store.deleteRecord('arrowLog', log);
    showToast({
      message: t('dashboard.arrowLog.deleted'),
      action: {
        label: t('common.undo'),
        onPress: () => store.createRecord('arrowLog', { date, arrowCount }, id),
      },
    });
  }

  return {
    form,
    now,
    logsQuery: useLocalQuery(recentArrowLogsQuery),
    deleteLog,
  };
}
