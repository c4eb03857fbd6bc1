import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { reportUnexpectedError } from '../../../crashReporting';
import type { CameraPosition } from '../../../platform/camera';
import { usePlatform } from '../../../platform/PlatformContext';

type CameraStatus = 'requesting' | 'starting' | 'ready' | 'denied' | 'failed';

/** Asks for the camera, and again when the archer returns from the system's settings. */
export function useCameraAccess() {
  const { camera, appState } = usePlatform();
  const [status, setStatus] = useState<CameraStatus>('requesting');
  const [position, setPosition] = useState<CameraPosition>('back');
  const isInSettingsRef = useRef(false);

  function reportFailure(error: unknown) {
    reportUnexpectedError(error);
    setStatus('failed');
  }

  const requestAccess = () =>
    camera
      .requestPermission()
      .then(
        isAllowed => setStatus(isAllowed ? 'starting' : 'denied'),
        reportFailure,
      );
  const handleActivation = useEffectEvent(requestAccess);

  useEffect(() => {
    handleActivation();
    // Android's own permission prompt also changes the app state.
    return appState.subscribe(({ isActive }) => {
      if (!isActive || !isInSettingsRef.current) return;
      isInSettingsRef.current = false;
      handleActivation();
    });
  }, [appState]);

  return {
    status,
    position,
    isUnavailable: status === 'denied' || status === 'failed',
    canOpenSettings: status === 'denied' && camera.openSettings !== undefined,
    reportReady: () => setStatus('ready'),
    reportFailure,
    requestAccess,
    openSettings() {
      isInSettingsRef.current = true;
      return camera.openSettings?.();
    },
    switchPosition: () => setPosition(position === 'back' ? 'front' : 'back'),
  };
}

export type CameraAccess = ReturnType<typeof useCameraAccess>;
