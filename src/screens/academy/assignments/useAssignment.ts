import { useTranslation } from 'react-i18next';
import {
  deleteAssignmentEndpoint,
  listLinkAssignmentsEndpoint,
  listOpenAssignmentsEndpoint,
} from '../../../../core/protocol/academy';
import { useDialogs } from '../../../components/overlays/DialogProvider';
import { useToast } from '../../../components/overlays/ToastContext';
import { reportUnexpectedError } from '../../../crashReporting';
import { useAccount } from '../../../data/contexts';
import {
  storeStatusChange,
  type StatusChange,
} from '../../../data/links/assignmentStorage';
import { useLinks } from '../../../data/links/linkQueries';
import {
  sendStatusChange,
  useOpenAssignmentsQuery,
} from '../../../data/links/openAssignments';
import { useApiQuery } from '../../../data/useApiQuery';
import { useRefreshEndpoints } from '../../../data/useRefreshEndpoints';
import { useAppNavigation, useRouteParams } from '../../../navigation/hooks';
import { usePlatform } from '../../../platform/PlatformContext';

/** Offline, a student has only the stored copy: neither the link nor `query` has loaded. */
export function useAssignment() {
  const { t } = useTranslation();
  const account = useAccount();
  const { clock } = usePlatform();
  const showToast = useToast();
  const { requestConfirmation } = useDialogs();
  const navigation = useAppNavigation();
  const refreshEndpoints = useRefreshEndpoints();
  const { linkId, assignmentId } = useRouteParams<'Assignment'>();
  const link = useLinks().find(({ id }) => id === linkId);
  const query = useApiQuery(listLinkAssignmentsEndpoint, {
    params: { linkId },
  });
  const storedAssignment = useOpenAssignmentsQuery().data?.find(
    ({ id }) => id === assignmentId,
  );
  const assignment =
    storedAssignment ??
    query.data?.assignments.find(({ id }) => id === assignmentId);
  const peerName = storedAssignment?.coachName ?? link?.peer.name;

  return {
    query,
    assignment: assignment && peerName ? { ...assignment, peerName } : null,
    isStudent: link?.peerRole !== 'student',

    async toggleStatus() {
      const change: StatusChange =
        assignment?.status === 'done'
          ? { id: assignmentId, status: 'open', doneAt: null }
          : {
              id: assignmentId,
              status: 'done',
              doneAt: clock.getNow().toISOString(),
            };
      await storeStatusChange(account, change);
      try {
        await sendStatusChange(account, change);
      } catch (error) {
        if (!storedAssignment) throw error;
        // `useOpenAssignmentSync` sends a stored completion again.
        reportUnexpectedError(error);
        if (change.doneAt)
          showToast({ message: t('academy.assignments.doneOffline') });
        return;
      }
      await refreshEndpoints(
        listLinkAssignmentsEndpoint,
        listOpenAssignmentsEndpoint,
      );
    },

    async deleteAssignment() {
      const isConfirmed = await requestConfirmation({
        title: t('academy.assignments.removeTitle'),
        message: t('academy.assignments.removeMessage', { name: peerName }),
        confirmLabel: t('academy.assignments.remove'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await account.api.callEndpoint(deleteAssignmentEndpoint, {
        params: { assignmentId },
      });
      navigation.goBack();
    },
  };
}
