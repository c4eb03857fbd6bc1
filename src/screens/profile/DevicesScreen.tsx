import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { formatDate } from '../../format/dates';
import { useDevices } from './useDevices';

export function DevicesScreen() {
  const { t } = useTranslation();
  const { query, getDeviceName, confirmSignOut } = useDevices();
  return (
    <Screen title={t('profile.devices.title')} layout="fixed">
      <QueryContent query={query}>
        {({ sessions }) => (
          <List
            data={sessions}
            renderItem={({ item: session }) => (
              <ListRow
                icon={Smartphone}
                title={getDeviceName(session)}
                subtitle={[
                  session.isCurrent
                    ? t('profile.devices.thisPhone')
                    : t('profile.devices.lastUsed', {
                        date: formatDate(session.lastUsedAt),
                      }),
                  t('profile.devices.signedIn', {
                    date: formatDate(session.createdAt),
                  }),
                ].join('\n')}
                trailing={
                  <AppText variant="button" color="accent">
                    {t('profile.signOut.action')}
                  </AppText>
                }
                hasChevron={false}
                onPress={() => confirmSignOut(session)}
              />
            )}
            ListFooterComponent={
              <AppText variant="caption" color="mutedText" isCentered>
                {t('profile.devices.hint')}
              </AppText>
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
