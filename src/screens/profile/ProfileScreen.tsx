import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Scale from 'lucide-react-native/icons/scale';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncStatusLine } from '../../components/SyncStatusLine';
import { useAppNavigation } from '../../navigation/hooks';
import { usePremiumStatusText } from '../premium/usePremiumStatusText';
import { ArcherCard } from './ArcherCard';
import { SettingsFields } from './SettingsFields';
import { useSignOut } from './useSignOut';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const premiumStatusText = usePremiumStatusText();
  const confirmSignOut = useSignOut();

  return (
    <Screen title={t('profile.title')}>
      <ArcherCard onPress={() => navigate('EditProfile')} />
      <SyncStatusLine />
      <ListRow
        icon={Sparkles}
        title={t('premium.title')}
        subtitle={premiumStatusText ?? t('premium.notSubscribed')}
        onPress={() => navigate('Paywall')}
      />
      <SettingsFields />

      <SectionHeader title={t('profile.sections.data')} />
      <ListRow
        icon={Download}
        title={t('importExport.title')}
        subtitle={t('importExport.subtitle')}
        onPress={() => navigate('Import')}
      />
      <ListRow
        icon={Share}
        title={t('importExport.export.title')}
        subtitle={t('importExport.export.subtitle')}
        onPress={() => navigate('Export')}
      />

      <SectionHeader title={t('profile.sections.account')} />
      <ListRow
        icon={Smartphone}
        title={t('profile.devices.title')}
        onPress={() => navigate('Devices')}
      />
      <ListRow
        icon={LogOut}
        title={t('profile.signOut.action')}
        hasChevron={false}
        onPress={confirmSignOut}
      />
      <ListRow
        icon={Trash}
        title={t('profile.deletion.title')}
        isDestructive
        onPress={() => navigate('DeleteAccount')}
      />

      <SectionHeader title={t('profile.sections.about')} />
      <ListRow
        icon={Scale}
        title={t('profile.licences.title')}
        onPress={() => navigate('Licences')}
      />
    </Screen>
  );
}
