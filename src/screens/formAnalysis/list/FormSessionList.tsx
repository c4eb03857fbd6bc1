import { unionBy } from 'es-toolkit';
import Film from 'lucide-react-native/icons/film';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { List } from '../../../components/List';
import { QueryContent } from '../../../components/QueryContent';
import { useFormSessionsQuery } from '../../../data/formAnalysis/sessionQueries';
import { useLocalUploads } from '../../../data/formAnalysis/useLocalUploads';
import { useAppNavigation } from '../../../navigation/hooks';
import { FormSessionRow } from './FormSessionRow';

interface Props {
  /** The signed-in archer, or one whose records they may read. */
  archerId: string;
}

export function FormSessionList({ archerId }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { query, loadNextPage } = useFormSessionsQuery(archerId);
  const localUploads = useLocalUploads();
  const sessions = unionBy(
    localUploads.sessions.filter(session => session.ownerId === archerId),
    query.isSuccess ? query.data.flatMap(page => page.sessions) : [],
    session => session.id,
  ).filter(session => !localUploads.cancelledIds.includes(session.id));

  return (
    <List
      data={sessions}
      renderItem={({ item }) => (
        <FormSessionRow
          session={item}
          onPress={() =>
            navigation.navigate('FormReport', { sessionId: item.id })
          }
        />
      )}
      onEndReached={() => {
        if (query.isSuccess) loadNextPage();
      }}
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={
        <QueryContent query={query}>
          {() =>
            sessions.length === 0 && (
              <EmptyState
                icon={Film}
                title={t('formAnalysis.reports.emptyTitle')}
                message={t('formAnalysis.reports.emptyMessage')}
              />
            )
          }
        </QueryContent>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 1 },
});
