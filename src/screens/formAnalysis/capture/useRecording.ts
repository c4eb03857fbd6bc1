import { useEffect, useRef, useState } from 'react';
import { SECOND_MS } from '../../../../core/durations';
import { CLIP_LIMITS } from '../../../../core/formAnalysis';
import { useErrorToast } from '../../../components/overlays/ToastContext';
import { useBuzzer } from '../../../data/useBuzzer';
import { useHaptics } from '../../../data/useHaptics';
import type { Recorder, VideoFile } from '../../../platform/camera';
import { usePlatform } from '../../../platform/PlatformContext';
import { useStopwatch } from '../../../platform/useStopwatch';

interface RecordingState {
  phase: 'idle' | 'countdown' | 'recording';
  /** Of the countdown or of the recording. */
  durationSeconds: number;
}

const IDLE_STATE: RecordingState = { phase: 'idle', durationSeconds: 0 };
/** The range's walk-up and shoot signals. The end has none: three blasts mean "collect arrows". */
const BLAST_COUNTS = { countdown: 2, recording: 1 } as const;

/** Runs the self-timer and the recording, and hands the clip to `submitVideo`. */
export function useRecording(submitVideo: (video: VideoFile) => Promise<void>) {
  const { files } = usePlatform();
  const showError = useErrorToast();
  const playBuzzer = useBuzzer();
  const triggerHaptic = useHaptics();
  const recorderRef = useRef<Recorder>(null);
  const isDiscardedRef = useRef(false);
  const [{ phase, durationSeconds }, setState] = useState(IDLE_STATE);
  const stopwatch = useStopwatch(SECOND_MS, elapsedMs => {
    if (phase !== 'countdown' || elapsedMs < durationSeconds * SECOND_MS)
      return;
    playBuzzer(BLAST_COUNTS.recording);
    recordClip();
  });

  function enterPhase(state: RecordingState) {
    setState(state);
    if (state.phase === 'idle') stopwatch.stopStopwatch();
    else stopwatch.startStopwatch(0);
  }

  async function recordClip() {
    const { maxRecordingSeconds } = CLIP_LIMITS;
    isDiscardedRef.current = false;
    enterPhase({ phase: 'recording', durationSeconds: maxRecordingSeconds });
    try {
      const video = await recorderRef.current?.recordVideo(maxRecordingSeconds);
      if (!video) return;
      if (isDiscardedRef.current) return await files.deleteTemporaryFile(video);
      triggerHaptic('success');
      await submitVideo(video);
    } catch (error) {
      if (!isDiscardedRef.current) showError(error);
    } finally {
      enterPhase(IDLE_STATE);
    }
  }

  function startCountdown(durationSeconds: number) {
    if (durationSeconds > 0) {
      playBuzzer(BLAST_COUNTS.countdown);
      enterPhase({ phase: 'countdown', durationSeconds });
    } else {
      recordClip();
    }
  }

  useEffect(
    () => () => {
      isDiscardedRef.current = true;
    },
    [],
  );

  const stopRecording = () => recorderRef.current?.stopRecording();

  return {
    phase,
    remainingSeconds: Math.max(
      0,
      durationSeconds - Math.floor(stopwatch.elapsedMs / SECOND_MS),
    ),
    recorderRef,
    startCountdown,
    cancelCountdown: () => enterPhase(IDLE_STATE),
    stopRecording,
    discardRecording() {
      isDiscardedRef.current = true;
      return stopRecording();
    },
  };
}

export type Recording = ReturnType<typeof useRecording>;
