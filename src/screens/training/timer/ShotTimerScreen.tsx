import { union } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { EqualColumns } from '../../../components/EqualColumns';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { NumberField } from '../../../components/form/NumberField';
import { SwitchField } from '../../../components/form/SwitchField';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { useDevice } from '../../../data/contexts';
import { useStoredSettings } from '../../../data/useStoredSettings';
import { AlarmPermissionRow } from './AlarmPermissionRow';
import { RunningEnd } from './RunningEnd';
import {
  LINE_ORDERS,
  SHOOTING_RANGE_SECONDS,
  TIMER_PRESETS,
  WALK_UP_RANGE_SECONDS,
} from './timerSettings';
import { TimingPreview } from './TimingPreview';
import { useShotTimer, type ShotTimerOptions } from './useShotTimer';

const DEFAULT_ARROW_COUNTS = [6, 3, 1];

export function ShotTimerScreen() {
  const { query, saveSettings } = useStoredSettings('shotTimer');
  return (
    <QueryContent query={query}>
      {settings => (
        <ShotTimer savedSettings={settings} saveSettings={saveSettings} />
      )}
    </QueryContent>
  );
}

function ShotTimer(options: ShotTimerOptions) {
  const { t } = useTranslation();
  const { settings, updateSettings } = useDevice();
  const { isSoundEnabled } = useStore(settings);
  const {
    form,
    timing,
    endNumber,
    initialArrowsPerEnd,
    startNextEnd,
    showSettings,
  } = useShotTimer(options);

  if (timing && endNumber !== null) {
    return (
      <RunningEnd
        key={endNumber}
        timing={timing}
        endNumber={endNumber}
        lineOrder={form.values.lineOrder}
        onNextEnd={startNextEnd}
        onShowSettings={showSettings}
      />
    );
  }

  return (
    <Screen
      title={t('training.timer.title')}
      footer={
        <Button label={t('training.timer.start')} onPress={form.submitForm} />
      }
    >
      <TimingPreview timing={timing} />
      <ChoiceField
        {...form.bindField('preset')}
        label={t('training.timer.preset')}
        options={TIMER_PRESETS}
        getOptionLabel={preset => t(`training.timer.presets.${preset}`)}
      />
      {form.values.preset === 'custom' ? (
        <EqualColumns>
          <NumberField
            {...form.bindField('shootingSeconds')}
            label={t('training.timer.shootingTime')}
            range={SHOOTING_RANGE_SECONDS}
            unit={t('training.timer.secondsUnit')}
            isInteger
          />
          <NumberField
            {...form.bindField('walkUpSeconds')}
            label={t('training.timer.walkUpTime')}
            range={WALK_UP_RANGE_SECONDS}
            unit={t('training.timer.secondsUnit')}
            isInteger
          />
        </EqualColumns>
      ) : (
        <ChoiceField
          {...form.bindField('arrowsPerEnd')}
          label={t('training.timer.arrowsPerEnd')}
          options={union(DEFAULT_ARROW_COUNTS, [initialArrowsPerEnd])}
          getOptionLabel={count => t('rounds.arrowCount', { count })}
        />
      )}
      <ChoiceField
        {...form.bindField('lineOrder')}
        label={t('training.timer.lineOrder')}
        hint={t('training.timer.lineOrderHint')}
        options={LINE_ORDERS}
        getOptionLabel={order => t(`training.timer.lineOrders.${order}`)}
      />
      <SwitchField
        label={t('profile.sound')}
        hint={t('training.timer.buzzerHint')}
        value={isSoundEnabled}
        onChange={isEnabled => updateSettings({ isSoundEnabled: isEnabled })}
      />
      {isSoundEnabled && <AlarmPermissionRow />}
    </Screen>
  );
}
