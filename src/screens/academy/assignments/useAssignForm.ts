import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { addCalendarDays } from '../../../../core/calendarDate';
import { DAYS_PER_WEEK } from '../../../../core/durations';
import { createAssignmentsEndpoint } from '../../../../core/protocol/academy';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { useForm } from '../../../components/form/useForm';
import { useToast } from '../../../components/overlays/ToastContext';
import { useAccount } from '../../../data/contexts';
import { useLinks } from '../../../data/links/linkQueries';
import { useAppNavigation, useRouteParams } from '../../../navigation/hooks';
import { useToday } from '../../../platform/useToday';
import {
  getInitialLinkIds,
  omitRevokedLinkIds,
} from '../../links/linkSelection';

const schema = createAssignmentsEndpoint.body.omit({ batchId: true });

export function useAssignForm() {
  const { t } = useTranslation();
  const { api } = useAccount();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const today = useToday();
  const { linkIds, drillId = null } = useRouteParams<'AssignDrill'>();
  const links = sortBy(useLinks('student'), [
    link => !linkIds.includes(link.id),
  ]);
  const [batchId] = useState(() => createUuid());
  const form = useForm({
    schema: schema.refine(({ dueDate }) => dueDate >= today, {
      path: ['dueDate'],
      error: t('errors.due_date_past'),
    }),
    initialValues: {
      drillId,
      dueDate: addCalendarDays(today, DAYS_PER_WEEK),
      note: '',
      linkIds: getInitialLinkIds(links, linkIds),
    },
    async onSubmit(fields) {
      await api.callEndpoint(createAssignmentsEndpoint, {
        body: {
          ...fields,
          batchId,
          linkIds: omitRevokedLinkIds(fields.linkIds, links),
        },
      });
      showToast({ message: t('academy.assignments.assigned') });
      navigation.goBack();
    },
  });
  useDiscardGuard(form.hasUnsavedChanges);
  const studentCount = omitRevokedLinkIds(form.values.linkIds, links).length;
  return { form, links, studentCount, today };
}
