import { useTranslation } from 'react-i18next';
import {
  deleteAssignmentEndpoint,
  listLinkAssignmentsEndpoint,
  listOpenAssignmentsEndpoint,
  setAssignmentStatusEndpoint,
} from '../../../../core/protocol/academy';
import { useDialogs } from '../../../components/overlays/DialogProvider';
import { useAccount } from '../../../data/contexts';
import { useLinks } from '../../../data/links/linkQueries';
import { useOpenAssignmentsQuery } from '../../../data/links/openAssignments';
import { useApiQuery } from '../../../data/useApiQuery';
import { useRefreshEndpoints } from '../../../data/useRefreshEndpoints';
import { useAppNavigation, useRouteParams } from '../../../navigation/hooks';

/** Offline, a student has only the stored copy: neither the link nor `query` has loaded. */
export function useAssignment() {
  const { t } = useTranslation();
  const { api } = useAccount();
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
  const params = { assignmentId };

  return {
    query,
    assignment: assignment && peerName ? { ...assignment, peerName } : null,
    isStudent: link?.peerRole !== 'student',

    async toggleStatus() {
      await api.callEndpoint(setAssignmentStatusEndpoint, {
        params,
        body: { status: assignment?.status === 'done' ? 'open' : 'done' },
      });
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
      await api.callEndpoint(deleteAssignmentEndpoint, { params });
      navigation.goBack();
    },
  };
}
