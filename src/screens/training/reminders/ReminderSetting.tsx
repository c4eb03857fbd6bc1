import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/form/SelectField';
import { SwitchField } from '../../../components/form/SwitchField';
import { useToast } from '../../../components/overlays/ToastContext';
import { usePlatform } from '../../../platform/PlatformContext';
import { useReminderSettings } from './useReminderSettings';

const REMINDER_HOURS = range(5, 22);

export function ReminderSetting() {
  const { t } = useTranslation();
  const { notifications } = usePlatform();
  const showToast = useToast();
  const { settings, saveSettings } = useReminderSettings();
  if (!settings) return null;

  const setIsEnabled = async (isEnabled: boolean) => {
    if (isEnabled && !(await notifications.requestPermission())) {
      showToast({ message: t('training.notificationsDenied'), isError: true });
    } else {
      await saveSettings({ ...settings, isEnabled });
    }
  };

  return (
    <>
      <SwitchField
        label={t('training.reminders.label')}
        hint={t('training.reminders.hint')}
        value={settings.isEnabled}
        onChange={setIsEnabled}
      />
      {settings.isEnabled && (
        <SelectField
          label={t('training.reminders.time')}
          options={REMINDER_HOURS}
          value={settings.hour}
          getOptionLabel={hour => t('training.reminders.hour', { hour })}
          onChange={hour => saveSettings({ ...settings, hour })}
        />
      )}
    </>
  );
}
