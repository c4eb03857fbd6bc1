import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { joinParts } from '../../format/text';
import licences from './licences.json';

export function LicencesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.licences.title')} layout="fixed">
      <List
        data={licences}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={
          <AppText variant="caption" color="mutedText" isCentered>
            {t('profile.licences.introduction')}
          </AppText>
        }
        renderItem={({ item: { name, licence, copyright, url } }) => (
          <ListRow
            title={name}
            subtitle={joinParts(licence, copyright)}
            trailing={<Icon icon={ExternalLink} size={18} />}
            hasChevron={false}
            onPress={() => Linking.openURL(url)}
          />
        )}
      />
    </Screen>
  );
}
