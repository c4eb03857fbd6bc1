import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';
import type { VideoRef } from 'react-native-video';
import {
  getFullDrawTime,
  listShotSegments,
  snapToFrame,
  type Timeline,
  type TimeRange,
} from '../../../../core/formReplay';
import { getElement } from '../../../../core/getElement';

/** A seek must fall inside a frame. ExoPlayer shows the frame after it; others, the one before. */
const SEEK_OFFSET_FRAMES = Platform.OS === 'android' ? -0.25 : 0.25;

const SLOWEST_RATE = 0.25;

/** The playhead that the video, its layers and the scrubber share. It is always on a frame. */
export function usePlayback(timeline: Timeline) {
  const { frameRate, durationSeconds } = timeline.video;
  const segments = useMemo(() => listShotSegments(timeline), [timeline]);
  // A clip without a shot has no report.
  const firstSegment = getElement(segments, 0);
  const videoRef = useRef<VideoRef>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const [rate, setRate] = useState(1);
  const [positionSeconds, setPositionSeconds] = useState(
    getFullDrawTime(firstSegment.shot),
  );
  const clipRange = { startSeconds: 0, endSeconds: durationSeconds };
  const timeSeconds = snapToFrame(positionSeconds, frameRate, clipRange);

  // Progress events come only four times a second in a browser, so the position is polled.
  useEffect(() => {
    if (!isPlaying) return;
    let isPolling = true;
    async function pollPosition() {
      while (isPolling && videoRef.current) {
        const seconds = await videoRef.current.getCurrentPosition();
        if (isPolling)
          setPositionSeconds(Math.round(seconds * frameRate) / frameRate);
        await new Promise(resolve => requestAnimationFrame(resolve));
      }
    }
    // A player that is not ready rejects the request.
    pollPosition().catch(() => setIsPlaying(false));
    return () => {
      isPolling = false;
    };
  }, [isPlaying, frameRate]);

  const pauseVideo = useCallback(() => setIsPlaying(false), []);
  useFocusEffect(useCallback(() => pauseVideo, [pauseVideo]));

  /** Pauses on the frame nearest to `seconds` within `range`. */
  function seekToTime(seconds: number, range: TimeRange = clipRange) {
    const frameSeconds = snapToFrame(seconds, frameRate, range);
    pauseVideo();
    setPositionSeconds(frameSeconds);
    videoRef.current?.seek(
      Math.max(frameSeconds + SEEK_OFFSET_FRAMES / frameRate, 0),
    );
  }

  return {
    videoRef,
    isPlaying,
    rate,
    frameRate,
    timeSeconds,
    segments,
    segment:
      segments.find(({ endSeconds }) => timeSeconds < endSeconds) ??
      firstSegment,
    seekToTime,
    pauseVideo,
    changeRate: () => setRate(rate > SLOWEST_RATE ? rate / 2 : 1),
    togglePlayback() {
      if (isPlaying) return seekToTime(timeSeconds);
      if (durationSeconds - timeSeconds < 3 / frameRate) seekToTime(0);
      setIsPlaying(true);
    },
    handleEnd() {
      pauseVideo();
      setPositionSeconds(durationSeconds);
    },
  };
}

export type Playback = ReturnType<typeof usePlayback>;
