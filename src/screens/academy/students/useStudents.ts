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
  // They also hold the numbered form of a duplicate name.
  const { data: links } = useLinksQuery('student');
  const peersByLinkId =
    links && new Map(links.map(({ id, peer }) => [id, peer]));
  const students =
    query.data?.students.flatMap(student => {
      const { link } = student;
      const peer = peersByLinkId ? peersByLinkId.get(link.id) : link.peer;
      return peer ? { ...student, link: { ...link, peer } } : [];
    }) ?? [];
  return { query, students };
}
