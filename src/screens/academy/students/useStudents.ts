import { partition } from 'es-toolkit';
import { listStudentsEndpoint } from '../../../../core/protocol/academy';
import { useApiQuery } from '../../../data/useApiQuery';
import { useToday } from '../../../platform/useToday';

export function useStudents() {
  const query = useApiQuery(listStudentsEndpoint, {
    query: { today: useToday() },
  });
  const [flaggedStudents, otherStudents] = partition(
    query.data?.students ?? [],
    student => student.attentionReasons.length > 0,
  );
  return { query, flaggedStudents, otherStudents };
}
