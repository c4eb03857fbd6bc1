import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useTranslation } from 'react-i18next';
import { AfterDownload } from '../../../components/AfterDownload';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { List } from '../../../components/List';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { routineListQuery } from '../../../data/mental/mentalQueries';
import { useLocalQuery } from '../../../data/useLocalQuery';
import { useAppNavigation } from '../../../navigation/hooks';
import { RoutineCard } from './RoutineCard';

export function RoutinesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useLocalQuery(routineListQuery);
  return (
    <Screen
      title={t('mental.routines.title')}
      layout="fixed"
      footer={
        <Button
          label={t('mental.routines.new')}
          onPress={() => navigation.navigate('RoutineEditor', {})}
        />
      }
    >
      <QueryContent query={query}>
        {routines => (
          <List
            data={routines}
            renderItem={({ item }) => <RoutineCard routine={item} />}
            ListEmptyComponent={
              <AfterDownload>
                <EmptyState
                  icon={ListOrdered}
                  title={t('mental.routines.emptyTitle')}
                  message={t('mental.routines.emptyMessage')}
                />
              </AfterDownload>
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
