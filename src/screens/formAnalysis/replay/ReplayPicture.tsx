import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import Video from 'react-native-video';
import type { FormAnalysis } from '../../../../core/formAnalysis';
import {
  calculateArcherBounds,
  fitViewport,
  type Viewport,
} from '../../../../core/formReplay';
import { Icon } from '../../../components/Icon';
import { PicturePanel } from '../../../components/PicturePanel';
import { Tappable } from '../../../components/Tappable';
import type { Size } from '../../../components/useLayoutSize';
import { MIN_TOUCH_SIZE, OVERLAY_COLORS, SPACING } from '../../../theme';
import { formatReplayTime } from '../sessionText';
import { VideoBadge } from '../VideoBadge';
import type { Playback } from './usePlayback';
import type { ReplaySource } from './useReplaySource';

const PANEL_ASPECT_RATIO = 1.15;

interface Props {
  analysis: FormAnalysis;
  playback: Playback;
  replay: ReplaySource;
  /** The SVG layers. */
  children(viewport: Viewport): ReactNode;
}

export function ReplayPicture({ analysis, playback, replay, children }: Props) {
  const { t } = useTranslation();
  const [isZoomed, setIsZoomed] = useState(true);
  const archerBounds = useMemo(
    () => calculateArcherBounds(analysis),
    [analysis],
  );
  const { videoRef, rate, timeSeconds } = playback;
  const { video } = analysis;

  function renderPicture(size: Size) {
    const viewport = fitViewport(size, video, isZoomed ? archerBounds : null);
    const { scale, offset } = viewport;
    const videoSize = {
      width: video.width * scale,
      height: video.height * scale,
    };
    return (
      <View style={[size, styles.picture]}>
        {replay.source && (
          <View style={[videoSize, { left: offset.x, top: offset.y }]}>
            <Video
              ref={videoRef}
              source={replay.source}
              paused={!playback.isPlaying}
              rate={rate}
              muted={rate < 1}
              resizeMode="contain"
              style={videoSize}
              onLoad={() => {
                replay.handleLoad();
                playback.seekToTime(timeSeconds);
              }}
              onEnd={playback.handleEnd}
              onError={() => {
                playback.pauseVideo();
                replay.handleError();
              }}
            />
          </View>
        )}
        <Svg {...size} style={StyleSheet.absoluteFill}>
          {children(viewport)}
        </Svg>
      </View>
    );
  }

  return (
    <View>
      <PicturePanel
        label={t('formAnalysis.replay.picture')}
        aspectRatio={PANEL_ASPECT_RATIO}
      >
        {renderPicture}
      </PicturePanel>
      <View style={styles.controls}>
        <VideoBadge label={formatReplayTime(timeSeconds)} style={styles.time} />
        <Tappable
          isRepeatable
          aria-label={t('formAnalysis.replay.speedLabel', { rate })}
          style={styles.control}
          onPress={playback.changeRate}
        >
          <VideoBadge label={t('formAnalysis.replay.speed', { rate })} />
        </Tappable>
        <Tappable
          isRepeatable
          aria-label={t(
            `formAnalysis.replay.${isZoomed ? 'zoomOut' : 'zoomIn'}`,
          )}
          style={styles.control}
          onPress={() => setIsZoomed(!isZoomed)}
        >
          <VideoBadge>
            <Icon
              icon={isZoomed ? ZoomOut : ZoomIn}
              color="onPrimary"
              size={18}
            />
          </VideoBadge>
        </Tappable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { backgroundColor: OVERLAY_COLORS.backdrop },
  controls: {
    position: 'absolute',
    bottom: 0,
    left: SPACING.sm,
    right: 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  time: { marginRight: 'auto' },
  control: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
