import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateGrouping } from '../../../core/scoring';
import { LayerChips } from '../../components/ChipRow';
import { ArrowLayer } from '../../components/face/ArrowLayer';
import { GroupLayer } from '../../components/face/GroupLayer';
import { PlottingFace } from '../../components/face/PlottingFace';
import { GlossaryButton } from '../../components/glossary/GlossaryButton';
import { GROUP_TERMS } from '../../components/glossary/glossaryTerms';
import { useErrorToast } from '../../components/overlays/ToastContext';
import { ToastOutlet } from '../../components/overlays/ToastProvider';
import { PicturePanel } from '../../components/PicturePanel';
import { StatsLine } from '../../components/StatsLine';
import { useProfile } from '../../data/contexts';
import { formatGrouping } from '../../format/groups';
import { SPACING } from '../../theme';
import { EndCard } from './EndCard';
import { formatEditingHint } from './scoringText';
import type { Scoring } from './useScoring';

const CHIP_ZOOM = 2.4;

export function FaceInput(scoring: Scoring) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const showError = useErrorToast();
  const [layers, setLayers] = useState({
    thisEnd: true,
    earlierEnds: true,
    group: true,
  });
  const [zoom, setZoom] = useState(1);

  const { round, scorecard, editor, sight } = scoring;
  const { viewedRow, selection } = editor;
  const { stage, arrows } = viewedRow;
  const earlierArrows = scorecard.rows
    .filter(
      row =>
        row.stageIndex === viewedRow.stageIndex &&
        row.endNumber < viewedRow.endNumber,
    )
    .flatMap(row => row.arrows);
  const grouping =
    arrows.length >= stage.arrowsPerEnd ? calculateGrouping(arrows) : null;
  const editingHint = formatEditingHint(scorecard, editor);
  const inputHintKey =
    round.arrowCount === 1 && editor.raiseLineCutter
      ? 'scoring.lineCutterHint'
      : 'scoring.faceHint';
  const statusText = grouping
    ? formatGrouping(grouping, stage, {
        units,
        isBiasSignificant: sight.isBiasSignificant(viewedRow),
      })
    : t(
        scorecard.nextRow && !editor.isReviewing
          ? inputHintKey
          : 'scoring.reviewHint',
      );

  return (
    <>
      <View style={styles.face}>
        <PicturePanel label={t('scoring.face')}>
          {size => (
            <PlottingFace
              size={size}
              scoringSystem={stage.scoringSystem}
              zoom={zoom}
              onZoomChange={setZoom}
              onPlot={point => editor.enterPoint(point).catch(showError)}
            >
              {layers.earlierEnds && (
                <ArrowLayer arrows={earlierArrows} variant="faded" />
              )}
              {layers.group && grouping && <GroupLayer grouping={grouping} />}
              {layers.thisEnd && <ArrowLayer arrows={arrows} />}
              {selection && (
                <ArrowLayer arrows={[selection.arrow]} variant="selected" />
              )}
            </PlottingFace>
          )}
        </PicturePanel>
        {grouping && zoom === 1 && (
          <View style={styles.glossary}>
            <GlossaryButton terms={GROUP_TERMS} />
          </View>
        )}
      </View>
      <View style={styles.status}>
        <LayerChips
          layers={{ ...layers, zoom: zoom > 1 }}
          getLayerLabel={layer => t(`rounds.layers.${layer}`)}
          onChange={({ zoom: isZoomed, ...otherLayers }) => {
            setLayers(otherLayers);
            if (isZoomed !== zoom > 1) setZoom(isZoomed ? CHIP_ZOOM : 1);
          }}
        />
        {(!editingHint || (grouping && !selection)) && (
          <StatsLine parts={[statusText]} />
        )}
        {editingHint && <StatsLine parts={[editingHint]} color="warning" />}
        <ToastOutlet style={styles.toast} />
      </View>
      <EndCard {...scoring} />
    </>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1 },
  // In a corner that the face covers only when it is zoomed.
  glossary: { position: 'absolute', right: 0, bottom: 0 },
  status: { gap: SPACING.xs },
  // Over the chips, so that the face does not move and both totals stay visible.
  toast: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    minHeight: '100%',
  },
});
