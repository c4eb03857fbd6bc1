import LottieView from 'lottie-react-native';
import { memo, useEffect, useMemo, useRef } from 'react';
import type { BreathingPattern } from '../../../../core/mental/breathing';
import { buildBreathingAnimation } from './buildBreathingAnimation';

interface Props {
  pattern: BreathingPattern;
  size: number;
  /** Null before the first cycle and after the last. */
  cycleIndex: number | null;
  isRunning: boolean;
}

/** Restarts on every cycle, so that it cannot drift from the count. */
export const BreathingAnimation = memo(function BreathingAnimation({
  pattern,
  size,
  cycleIndex,
  isRunning,
}: Props) {
  const playerRef = useRef<LottieView>(null);
  const source = useMemo(() => buildBreathingAnimation(pattern), [pattern]);
  const style = { width: size, height: size };

  useEffect(() => {
    playerRef.current?.reset();
  }, [cycleIndex]);
  useEffect(() => {
    if (isRunning) playerRef.current?.resume();
    else playerRef.current?.pause();
  }, [cycleIndex, isRunning]);

  return (
    <LottieView
      ref={playerRef}
      source={source}
      loop
      style={style}
      webStyle={style}
    />
  );
});
