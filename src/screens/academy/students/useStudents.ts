import { partition } from 'es-toolkit';
import { listStudentsEndpoint } from '../../../../core/protocol/academy';
import { useLinksQuery } from '../../../data/links/linkQueries';
import { useApiQuery } from '../../../data/useApiQuery';
import { useToday } from '../../../platform/useToday';

export function useStudents() {
  const query = useApiQuery(listStudentsEndpoint, {
    query: { today: useToday() },
  });
  // A covered screen does not follow `query`, so the links remove a revoked student's row.
  const { data: links } = useLinksQuery('student');
  const activeLinkIds = links && new Set(links.map(link => link.id));
  const [flaggedStudents, otherStudents] = partition(
    query.data?.students.filter(
      ({ link }) => activeLinkIds?.has(link.id) ?? true,
    ) ?? [],
    student => student.attentionReasons.length > 0,
  );
  return { query, flaggedStudents, otherStudents };
}
