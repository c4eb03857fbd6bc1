import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { SECOND_MS } from '../../../../core/durations';
import { CLIP_LIMITS } from '../../../../core/formAnalysis';
import { useErrorToast } from '../../../components/overlays/ToastContext';
import { useHaptics } from '../../../data/useHaptics';
import type { Recorder, VideoFile } from '../../../platform/camera';
import { usePlatform } from '../../../platform/PlatformContext';

interface RecordingState {
  phase: 'idle' | 'countdown' | 'recording';
  /** Of the countdown or of the recording. */
  remainingSeconds: number;
}

const IDLE_STATE: RecordingState = { phase: 'idle', remainingSeconds: 0 };

/** Runs the self-timer and the recording, and hands the clip to `submitVideo`. */
export function useRecording(submitVideo: (video: VideoFile) => Promise<void>) {
  const { files } = usePlatform();
  const showError = useErrorToast();
  const triggerHaptic = useHaptics();
  const recorderRef = useRef<Recorder>(null);
  const isDiscardedRef = useRef(false);
  const [state, setState] = useState(IDLE_STATE);

  async function recordClip() {
    const { maxRecordingSeconds } = CLIP_LIMITS;
    isDiscardedRef.current = false;
    setState({ phase: 'recording', remainingSeconds: maxRecordingSeconds });
    try {
      const video = await recorderRef.current?.recordVideo(maxRecordingSeconds);
      if (!video) return;
      if (isDiscardedRef.current) return await files.deleteTemporaryFile(video);
      triggerHaptic('success');
      await submitVideo(video);
    } catch (error) {
      if (!isDiscardedRef.current) showError(error);
    } finally {
      setState(IDLE_STATE);
    }
  }

  function startCountdown(remainingSeconds: number) {
    if (remainingSeconds > 0)
      setState({ phase: 'countdown', remainingSeconds });
    else recordClip();
  }

  const handleTick = useEffectEvent(() => {
    const remainingSeconds = Math.max(state.remainingSeconds - 1, 0);
    if (state.phase === 'countdown') startCountdown(remainingSeconds);
    else setState(current => ({ ...current, remainingSeconds }));
  });

  useEffect(() => {
    if (state.phase === 'idle') return;
    const timer = setInterval(() => handleTick(), SECOND_MS);
    return () => clearInterval(timer);
  }, [state.phase]);

  useEffect(
    () => () => {
      isDiscardedRef.current = true;
    },
    [],
  );

  const stopRecording = () => recorderRef.current?.stopRecording();

  return {
    ...state,
    recorderRef,
    startCountdown,
    cancelCountdown: () => setState(IDLE_STATE),
    stopRecording,
    discardRecording() {
      isDiscardedRef.current = true;
      return stopRecording();
    },
  };
}

export type Recording = ReturnType<typeof useRecording>;
