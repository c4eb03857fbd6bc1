import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AfterDownload } from '../../components/AfterDownload';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useProfile } from '../../data/contexts';
import { garageQuery } from '../../data/garage/setupQueries';
import { useLocalQuery } from '../../data/useLocalQuery';
import { AddSetupButton } from './AddSetupButton';
import { BowPicture } from './drawings/BowPicture';
import { SetupCard } from './setup/SetupCard';
import { ToolLinks } from './ToolLinks';

function EmptyGarage() {
  const { t } = useTranslation();
  const { bowType } = useProfile();
  return (
    <View>
      <BowPicture setup={{ bowType }} />
      <EmptyState
        title={t('garage.empty.title')}
        message={t('garage.empty.message')}
      />
    </View>
  );
}

export function GarageScreen() {
  const { t } = useTranslation();
  const query = useLocalQuery(garageQuery);
  return (
    <Screen
      title={t('garage.title')}
      layout="fixed"
      footer={<AddSetupButton />}
    >
      <QueryContent query={query}>
        {({ setups, defaultSetupId }) => (
          <List
            data={setups}
            renderItem={({ item }) => (
              <SetupCard setup={item} isDefault={item.id === defaultSetupId} />
            )}
            ListEmptyComponent={
              <AfterDownload>
                <EmptyGarage />
              </AfterDownload>
            }
            ListFooterComponent={<ToolLinks />}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
