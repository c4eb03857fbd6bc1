import { partition } from 'es-toolkit';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { EqualColumns } from '../../../components/EqualColumns';
import { IconButton } from '../../../components/IconButton';
import { SectionedList } from '../../../components/List';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { useAppNavigation } from '../../../navigation/hooks';
import { PeerSearchField } from '../../links/PeerSearchField';
import { usePeerSearch } from '../../links/usePeerSearch';
import { StudentRow } from './StudentRow';
import { needsAttention, useStudents } from './useStudents';

export function StudentsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { query, students } = useStudents();
  const search = usePeerSearch(students.map(student => student.link));
  const matchingLinks = new Set(search.matchingLinks);
  const [liveStudents, remainingStudents] = partition(
    students.filter(student => matchingLinks.has(student.link)),
    student => student.link.liveStatus === 'live',
  );
  const [flaggedStudents, otherStudents] = partition(
    remainingStudents,
    needsAttention,
  );
  const sections = [
    { key: 'liveCount' as const, data: liveStudents },
    { key: 'attentionCount' as const, data: flaggedStudents },
    { key: 'onTrackCount' as const, data: otherStudents },
  ].filter(section => section.data.length > 0);
  const inviteProps = {
    label: t('links.codes.coach.title'),
    onPress: () => navigation.navigate('LinkCodes', { kind: 'coach' }),
  };

  return (
    <Screen
      title={t('academy.students.title')}
      layout="fixed"
      headerActions={
        students.length > 0 && <IconButton {...inviteProps} icon={UserPlus} />
      }
      footer={
        students.length > 0 && (
          <EqualColumns>
            <Button
              variant="secondary"
              label={t('academy.live.start')}
              onPress={() => navigation.navigate('GoLive')}
            />
            <Button
              label={t('academy.assignments.assign')}
              onPress={() =>
                navigation.navigate('AssignDrill', {
                  linkIds: search.query.trim()
                    ? search.matchingLinks.map(link => link.id)
                    : [],
                })
              }
            />
          </EqualColumns>
        )
      }
    >
      <QueryContent query={query}>
        {() =>
          students.length === 0 ? (
            <EmptyState
              icon={GraduationCap}
              title={t('academy.students.count', { count: 0 })}
              message={t('academy.students.emptyMessage')}
            >
              <Button {...inviteProps} />
            </EmptyState>
          ) : (
            <SectionedList
              sections={sections}
              keyExtractor={student => student.link.id}
              ListHeaderComponent={<PeerSearchField {...search} />}
              getSectionTitle={({ key, data }) =>
                t(`academy.students.${key}`, { count: data.length })
              }
              renderItem={({ item }) => <StudentRow {...item} />}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
