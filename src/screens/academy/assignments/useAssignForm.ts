import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { addCalendarDays } from '../../../../core/calendarDate';
import { DAYS_PER_WEEK } from '../../../../core/durations';
import {
  assignmentFieldsSchema,
  createAssignmentsEndpoint,
} from '../../../../core/protocol/academy';
import { type DrillId } from '../../../../core/training';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { useForm } from '../../../components/form/useForm';
import { useToast } from '../../../components/overlays/ToastContext';
import { useAccount } from '../../../data/contexts';
import { useLinks } from '../../../data/links/linkQueries';
import { useAppNavigation, useRouteParams } from '../../../navigation/hooks';
import { useToday } from '../../../platform/useToday';
import { useLinkSelection } from '../../links/useLinkSelection';

export function useAssignForm() {
  const { t } = useTranslation();
  const { api } = useAccount();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const today = useToday();
  const { linkId } = useRouteParams<'AssignDrill'>();
  const selection = useLinkSelection(useLinks('student'), linkId);
  const [batchId] = useState(() => createUuid());
  const form = useForm({
    schema: assignmentFieldsSchema.refine(({ dueDate }) => dueDate >= today, {
      path: ['dueDate'],
      error: t('errors.due_date_past'),
    }),
    initialValues: {
      drillId: null as DrillId | null,
      dueDate: addCalendarDays(today, DAYS_PER_WEEK),
      note: '',
    },
    async onSubmit(fields) {
      await api.callEndpoint(createAssignmentsEndpoint, {
        body: { ...fields, batchId, linkIds: selection.value },
      });
      showToast({ message: t('academy.assignments.assigned') });
      navigation.goBack();
    },
  });
  useDiscardGuard(form.hasUnsavedChanges);
  return { form, selection, today };
}
