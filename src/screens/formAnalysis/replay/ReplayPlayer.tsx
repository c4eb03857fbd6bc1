import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getFullDrawTime } from '../../../../core/formReplay';
import type {
  FormReport,
  FormSession,
} from '../../../../core/protocol/formSessions';
import { Chip } from '../../../components/Chip';
import { ChipRow, LayerChips } from '../../../components/ChipRow';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ComparisonPicker } from './ComparisonPicker';
import { PlaybackControls } from './PlaybackControls';
import { PoseLayers, type Layers } from './PoseLayers';
import { ReleaseEditor } from './ReleaseEditor';
import { ReplayPicture } from './ReplayPicture';
import { ShotTiming } from './ShotTiming';
import { useComparison } from './useComparison';
import { usePlayback } from './usePlayback';
import { useReplaySource } from './useReplaySource';

export interface ReplayPlayerProps {
  session: FormSession;
  report: FormReport;
  /** Without it, the player is read-only. */
  onMoveRelease?(shotIndex: number, releaseTimeSeconds: number): Promise<void>;
}

export function ReplayPlayer({
  session,
  report,
  onMoveRelease,
}: ReplayPlayerProps) {
  const { t } = useTranslation();
  const replay = useReplaySource(session.id);
  const playback = usePlayback(report);
  const { segment, segments, seekToTime } = playback;
  const comparison = useComparison(report, segment);
  const [isMovingRelease, setIsMovingRelease] = useState(false);
  const [layers, setLayers] = useState<Layers>({
    skeleton: true,
    // From any other position, perspective distorts the angles.
    angles: session.angle === 'side',
    handPath: false,
    comparison: false,
  });

  function changeLayers(changedLayers: Layers) {
    if (changedLayers.comparison && !layers.comparison)
      seekToTime(getFullDrawTime(segment.shot));
    setLayers(changedLayers);
  }

  function startMovingRelease() {
    seekToTime(segment.shot.releaseTimeSeconds, segment);
    setIsMovingRelease(true);
  }

  async function submitRelease() {
    await onMoveRelease?.(segment.shotIndex, playback.timeSeconds);
    setIsMovingRelease(false);
  }

  return (
    <View>
      <ReplayPicture analysis={report} playback={playback} replay={replay}>
        {viewport => (
          <PoseLayers
            layers={layers}
            track={report}
            handedness={session.handedness}
            earlierPose={comparison.selectedShot?.pose ?? null}
            playback={playback}
            viewport={viewport}
          />
        )}
      </ReplayPicture>
      <PlaybackControls
        playback={playback}
        canPlay={replay.status === 'loaded'}
        isMovingRelease={isMovingRelease}
      />
      {replay.status === 'failed' && (
        <Notice tone="error" message={t('formAnalysis.replay.unavailable')}>
          <Button
            variant="secondary"
            label={t('common.retry')}
            onPress={replay.renewSource}
          />
        </Notice>
      )}
      {isMovingRelease ? (
        <ReleaseEditor
          onCancel={() => setIsMovingRelease(false)}
          onRescore={submitRelease}
        />
      ) : (
        <>
          <LayerChips
            layers={layers}
            getLayerLabel={layer => t(`formAnalysis.replay.layers.${layer}`)}
            onChange={changeLayers}
          />
          {layers.comparison && <ComparisonPicker {...comparison} />}
          {segments.length > 1 && (
            <ChipRow
              isCentered
              role="radiogroup"
              aria-label={t('formAnalysis.replay.shots')}
            >
              {segments.map(({ shot, shotIndex }) => (
                <Chip
                  key={shotIndex}
                  role="radio"
                  label={t('formAnalysis.replay.shot', {
                    number: shotIndex + 1,
                  })}
                  isSelected={shotIndex === segment.shotIndex}
                  onPress={() =>
                    seekToTime(getFullDrawTime(shot), segments[shotIndex])
                  }
                />
              ))}
            </ChipRow>
          )}
          <ShotTiming
            shot={segment.shot}
            onMoveRelease={onMoveRelease && startMovingRelease}
          />
        </>
      )}
    </View>
  );
}
