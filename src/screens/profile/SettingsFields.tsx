import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/ChoiceField';
import { SwitchField } from '../../components/form/SwitchField';
import { THEME_PREFERENCES } from '../../data/device';
import { ReminderSetting } from '../training/reminders/ReminderSetting';
import { UnitsField } from './UnitsField';
import { useProfileSettings } from './useProfileSettings';

export function SettingsFields() {
  const { t } = useTranslation();
  const { units, saveUnits, settings, updateSettings } = useProfileSettings();
  return (
    <>
      <UnitsField value={units} onChange={saveUnits} />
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
      <ReminderSetting />
    </>
  );
}
