import {
  listStudentsEndpoint,
  type Student,
} from '../../../../core/protocol/academy';
import { useLinksQuery } from '../../../data/links/linkQueries';
import { useApiQuery } from '../../../data/useApiQuery';
import { useToday } from '../../../platform/useToday';

export function needsAttention(student: Student): boolean {
  return student.attentionReasons.length > 0;
}

export function useStudents() {
  const query = useApiQuery(listStudentsEndpoint, {
    query: { today: useToday() },
  });
  // An unfocused screen is not subscribed to `query`, so the links remove a revoked student's row.
  const { data: links } = useLinksQuery('student');
  const activeLinkIds = links && new Set(links.map(link => link.id));
  const students =
    query.data?.students.filter(
      ({ link }) => activeLinkIds?.has(link.id) ?? true,
    ) ?? [];
  return { query, students };
}
