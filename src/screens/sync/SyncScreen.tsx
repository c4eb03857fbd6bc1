import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StatsLine } from '../../components/StatsLine';
import { SYNC_STATUS_ICONS } from '../../components/SyncStatusLine';
import { useSyncDetails } from './useSyncDetails';

export function SyncScreen() {
  const { t } = useTranslation();
  const {
    status,
    errorCode,
    pendingCount,
    rejectedEntries,
    syncNow,
    confirmDiscard,
    acknowledgeDataLoss,
  } = useSyncDetails();

  return (
    <Screen
      title={t('sync.title')}
      layout="fixed"
      footer={<Button label={t('sync.syncNow')} onPress={syncNow} />}
    >
      <List
        data={rejectedEntries}
        keyExtractor={entry => entry.mutation.id}
        ListHeaderComponent={
          <EmptyState
            icon={SYNC_STATUS_ICONS[status].icon}
            title={t(`sync.statuses.${status}`)}
            message={t(`sync.details.${status}`)}
          >
            {pendingCount > 0 && (
              <StatsLine
                parts={[t('sync.pendingCount', { count: pendingCount })]}
              />
            )}
            {errorCode && (
              <Notice tone="warning" message={t(`errors.${errorCode}`)} />
            )}
            {status === 'dataLoss' && (
              <Button
                variant="secondary"
                label={t('sync.acknowledgeDataLoss')}
                onPress={acknowledgeDataLoss}
              />
            )}
          </EmptyState>
        }
        renderItem={({ item: { mutation, rejection } }) => (
          <Card
            title={t(
              mutation.operation === 'delete'
                ? 'sync.rejectedDelete'
                : 'sync.rejectedEdit',
              { subject: t(`sync.subjects.${mutation.entity}`) },
            )}
          >
            {rejection && (
              <AppText color="mutedText">
                {t(`errors.${rejection.code}`)}
              </AppText>
            )}
            <Button
              variant="secondary"
              label={t('sync.discard.action')}
              onPress={() => confirmDiscard(mutation.id)}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
