import { useTranslation } from 'react-i18next';
import { CAMERA_ANGLES } from '../../../../core/formAnalysis';
import { BOW_TYPES } from '../../../../core/protocol/entities/profile';
import { AppText } from '../../../components/AppText';
import { ChoiceChips } from '../../../components/ChipRow';
import { EqualColumns } from '../../../components/EqualColumns';
import { SelectField } from '../../../components/form/SelectField';
import type { FormCapture } from './useFormCapture';

const TIMER_OPTIONS_SECONDS = [0, 5, 10, 20];

export function CaptureOptions({
  camera,
  settings,
  saveSettings,
  bowType,
  setBowType,
}: FormCapture) {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceChips
        isCentered
        label={t('formAnalysis.capture.angle')}
        options={CAMERA_ANGLES}
        value={settings.angle}
        getOptionLabel={angle => t(`formAnalysis.angles.${angle}`)}
        onChange={angle => saveSettings({ ...settings, angle })}
      />
      <AppText
        variant="caption"
        color={settings.angle === 'front' ? 'warning' : 'mutedText'}
        isCentered
      >
        {t(`formAnalysis.capture.angleHints.${settings.angle}`)}
      </AppText>
      <EqualColumns>
        <SelectField
          label={t('formAnalysis.capture.bowType')}
          options={BOW_TYPES}
          value={bowType}
          getOptionLabel={option => t(`common.bowTypes.${option}`)}
          onChange={setBowType}
        />
        {!camera.isUnavailable && (
          <SelectField
            label={t('formAnalysis.capture.timer')}
            options={TIMER_OPTIONS_SECONDS}
            value={settings.timerSeconds}
            getOptionLabel={count =>
              t('formAnalysis.capture.timerSeconds', { count })
            }
            onChange={timerSeconds =>
              saveSettings({ ...settings, timerSeconds })
            }
          />
        )}
      </EqualColumns>
    </>
  );
}
