import LogOut from 'lucide-react-native/icons/log-out';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { SwitchField } from '../../components/form/SwitchField';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SyncStatusLine } from '../../components/SyncStatusLine';
import { THEME_PREFERENCES } from '../../data/device';
import { joinParts } from '../../format/text';
import { useProfileSettings } from './useProfileSettings';

export function ProfileScreen() {
  const { t } = useTranslation();
  const {
    profile,
    email,
    settings,
    updateSettings,
    openEditor,
    premiumStatusText,
    openPaywall,
    confirmSignOut,
  } = useProfileSettings();

  return (
    <Screen title={t('profile.title')}>
      <Card title={profile.name} onPress={openEditor}>
        <AppText variant="stats" color="mutedText">
          {joinParts(
            t(`common.bowTypes.${profile.bowType}`),
            t(`common.levels.${profile.level}`),
            t(`common.handedness.${profile.handedness}`),
          )}
        </AppText>
        <AppText variant="stats" color="mutedText">
          {email}
        </AppText>
      </Card>
      <SyncStatusLine />
      <ListRow
        icon={Sparkles}
        title={t('premium.title')}
        subtitle={premiumStatusText ?? t('premium.notSubscribed')}
        onPress={openPaywall}
      />
      <ChoiceField
        label={t('profile.theme')}
        options={THEME_PREFERENCES}
        value={settings.theme}
        getOptionLabel={theme => t(`profile.themes.${theme}`)}
        onChange={theme => updateSettings({ theme })}
      />
      <SwitchField
        label={t('profile.sound')}
        value={settings.isSoundEnabled}
        onChange={isSoundEnabled => updateSettings({ isSoundEnabled })}
      />
      <SwitchField
        label={t('profile.haptics')}
        value={settings.isHapticsEnabled}
        onChange={isHapticsEnabled => updateSettings({ isHapticsEnabled })}
      />
      <ListRow
        icon={LogOut}
        title={t('profile.signOut.action')}
        hasChevron={false}
        onPress={confirmSignOut}
      />
    </Screen>
  );
}
