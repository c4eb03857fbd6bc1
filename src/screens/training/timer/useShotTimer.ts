import { useEffect, useEffectEvent, useState } from 'react';
import { emptySchema } from '../../../../core/protocol/primitives';
import { useForm } from '../../../components/form/useForm';
import { useErrorToast } from '../../../components/overlays/ToastContext';
import { useAppNavigation, useRouteParams } from '../../../navigation/hooks';
import { useKeepAwake } from '../../../platform/useKeepAwake';
import {
  customTimesSchema,
  getEndTiming,
  NEXT_LINE_ORDERS,
  type TimerSettings,
} from './timerSettings';

export interface ShotTimerOptions {
  savedSettings: TimerSettings;
  saveSettings(settings: TimerSettings): Promise<void>;
}

export function useShotTimer({
  savedSettings,
  saveSettings,
}: ShotTimerOptions) {
  useKeepAwake();
  const navigation = useAppNavigation();
  const showError = useErrorToast();
  const arrowsPerEnd =
    useRouteParams<'ShotTimer'>()?.arrowsPerEnd ?? savedSettings.arrowsPerEnd;
  /** Null while the settings are shown. */
  const [endNumber, setEndNumber] = useState<number | null>(null);
  const form = useForm<TimerSettings, object>({
    schema: ({ preset }) =>
      preset === 'custom' ? customTimesSchema : emptySchema,
    initialValues: { ...savedSettings, arrowsPerEnd },
    onSubmit: (): Promise<void> => startEnd(form.values),
  });
  const timing = getEndTiming(form.values);

  const saveEditedSettings = useEffectEvent(() => {
    if (timing && endNumber === null)
      saveSettings(form.values).catch(showError);
  });
  useEffect(
    () => navigation.addListener('beforeRemove', () => saveEditedSettings()),
    [navigation],
  );

  function startEnd(settings: TimerSettings): Promise<void> {
    form.changeValues(settings);
    setEndNumber((endNumber ?? 0) + 1);
    // The order keeps alternating when the archer leaves to score between ends.
    return saveSettings(getNextEndSettings(settings));
  }

  return {
    form,
    timing,
    endNumber,
    initialArrowsPerEnd: arrowsPerEnd,
    startNextEnd: () => startEnd(getNextEndSettings(form.values)),
    showSettings(isEndFinished: boolean) {
      if (isEndFinished) form.changeValues(getNextEndSettings(form.values));
      setEndNumber(null);
    },
  };
}

function getNextEndSettings(settings: TimerSettings): TimerSettings {
  return { ...settings, lineOrder: NEXT_LINE_ORDERS[settings.lineOrder] };
}
