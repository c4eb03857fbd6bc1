import { useTranslation } from 'react-i18next';
import {
  deleteAssignmentEndpoint,
  listLinkAssignmentsEndpoint,
  listOpenAssignmentsEndpoint,
  setAssignmentStatusEndpoint,
} from '../../../../core/protocol/academy';
import type { Link } from '../../../../core/protocol/links';
import { useDialogs } from '../../../components/overlays/DialogProvider';
import { useAccount } from '../../../data/contexts';
import { useApiQuery } from '../../../data/useApiQuery';
import { useAppNavigation, useRouteParams } from '../../../navigation/hooks';

export function useAssignment({ id: linkId, peer: { name }, peerRole }: Link) {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { requestConfirmation } = useDialogs();
  const navigation = useAppNavigation();
  const { assignmentId } = useRouteParams<'Assignment'>();
  const query = useApiQuery(listLinkAssignmentsEndpoint, {
    params: { linkId },
  });
  // Home has cached this list, so its card opens without a connection.
  const openQuery = useApiQuery(
    listOpenAssignmentsEndpoint,
    {},
    { enabled: peerRole === 'coach' },
  );
  const assignment = [query, openQuery]
    .flatMap(({ data }) => data?.assignments ?? [])
    .find(({ id }) => id === assignmentId);
  const params = { assignmentId };

  return {
    query,
    assignment,

    async toggleStatus() {
      await api.callEndpoint(setAssignmentStatusEndpoint, {
        params,
        body: { status: assignment?.doneAt ? 'open' : 'done' },
      });
      await query.refetch();
    },

    async deleteAssignment() {
      const isConfirmed = await requestConfirmation({
        title: t('academy.assignments.removeTitle'),
        message: t('academy.assignments.removeMessage', { name }),
        confirmLabel: t('academy.assignments.remove'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await api.callEndpoint(deleteAssignmentEndpoint, { params });
      navigation.goBack();
    },
  };
}
