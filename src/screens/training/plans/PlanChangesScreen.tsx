import { useTranslation } from 'react-i18next';
import { List } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { useAppNavigation } from '../../../navigation/hooks';
import { useToday } from '../../../platform/useToday';
import { formatSessionChange, formatSessionDay } from './planText';
import { ScheduleLoader } from './ScheduleLoader';

export function PlanChangesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const title = t('training.changes.title');

  return (
    <ScheduleLoader title={title}>
      {({ plan: { changes } }) => (
        <Screen title={title} layout="fixed">
          <List
            data={changes}
            keyExtractor={change => change.sessionId}
            ListHeaderComponent={
              <>
                <Notice tone="info" message={t('training.changes.rules')} />
                <SectionHeader
                  title={t('training.changes.count', {
                    count: changes?.length ?? 0,
                  })}
                />
              </>
            }
            renderItem={({ item: change }) => (
              <ListRow
                title={formatSessionDay(change.date, today)}
                subtitle={formatSessionChange(change)}
                onPress={
                  change.arrowCount === null
                    ? undefined
                    : () =>
                        navigation.push('PlanSession', {
                          sessionId: change.sessionId,
                        })
                }
              />
            )}
          />
        </Screen>
      )}
    </ScheduleLoader>
  );
}
