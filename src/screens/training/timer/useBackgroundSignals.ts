import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { listTimerSignals, type EndTiming } from '../../../../core/training';
import { reportUnexpectedError } from '../../../crashReporting';
import { i18n } from '../../../i18n';
import { usePlatform } from '../../../platform/PlatformContext';
import {
  replaceNotifications,
  type ChannelNotification,
} from '../../../platform/replaceNotifications';
import { useAlarmPermission } from './useAlarmPermission';

const PHASES_BY_BLAST_COUNT = {
  1: 'shooting',
  2: 'walkUp',
  3: 'finished',
} as const;

/**
 * A phone suspends timeouts in the background, so the remaining signals are scheduled as
 * notifications on leaving the app and cancelled on returning. Returns whether they are scheduled.
 */
export function useBackgroundSignals(
  timing: EndTiming,
  isEnabled: boolean,
  getElapsedMs: () => number,
): boolean {
  const { notifications, appState, clock } = usePlatform();
  const { isActive } = useStore(appState);
  const { data: hasPermission = false } = useAlarmPermission();
  const isScheduled = isEnabled && hasPermission && !isActive;

  const listRemainingSignals = useEffectEvent((): ChannelNotification[] => {
    const currentElapsedMs = getElapsedMs();
    const originMs = clock.getNow().getTime() - currentElapsedMs;
    return listTimerSignals(timing)
      .filter(({ elapsedMs }) => elapsedMs > currentElapsedMs)
      .map(({ elapsedMs, blastCount }) => ({
        id: String(elapsedMs),
        title: i18n.t(
          `training.timer.phases.${PHASES_BY_BLAST_COUNT[blastCount]}`,
        ),
        body: i18n.t('training.timer.title'),
        date: new Date(originMs + elapsedMs),
        blastCount,
      }));
  });

  useEffect(() => {
    if (!isScheduled) return;
    function replaceSignals(signals: ChannelNotification[]) {
      replaceNotifications(notifications, 'timer', signals).catch(
        reportUnexpectedError,
      );
    }
    replaceSignals(listRemainingSignals());
    return () => replaceSignals([]);
  }, [isScheduled, notifications]);

  return isScheduled;
}
