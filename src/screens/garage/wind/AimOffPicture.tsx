import { useTranslation } from 'react-i18next';
import { G, Path, Rect, Text } from 'react-native-svg';
import type { ScoringSystem } from '../../../../core/scoring';
import { buildCirclesPath } from '../../../components/circlesPath';
import { ArrowLayer } from '../../../components/face/ArrowLayer';
import {
  createFittedViewport,
  toViewPoint,
} from '../../../components/face/faceViewport';
import {
  TargetFace,
  useFaceViewport,
} from '../../../components/face/TargetFace';
import { PicturePanel } from '../../../components/PicturePanel';
import { FONTS, OVERLAY_COLORS } from '../../../theme';

const ASPECT_RATIO = 2;
/** The fraction of the picture's width within which a marker's label is not clipped. */
const USABLE_WIDTH_FRACTION = 0.8;
const RETICLE_PATH = `${buildCirclesPath([{ x: 0, y: 0 }], 7)}M-12 0h8M4 0h8M0 -12v8M0 4v8`;
const { outline, guide, markerStroke } = OVERLAY_COLORS;

interface LabelProps {
  text: string;
  x: number;
  y: number;
  width: number;
}

function MarkerLabel({ text, x, y, width }: LabelProps) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect
        x={-width / 2}
        y={-10}
        width={width}
        height={20}
        rx={6}
        fill={outline}
      />
      <Text
        y={4}
        textAnchor="middle"
        fill={markerStroke}
        fontFamily={FONTS.medium}
        fontSize={12}
      >
        {text}
      </Text>
    </G>
  );
}

function AimOffLayer({ aimOffX }: { aimOffX: number }) {
  const { t } = useTranslation();
  const viewport = useFaceViewport();
  const driftedArrow = { x: -aimOffX, y: 0 };
  const aim = toViewPoint(viewport, { x: aimOffX, y: 0 });
  const drift = toViewPoint(viewport, driftedArrow);
  return (
    <>
      {aimOffX !== 0 && (
        <>
          <ArrowLayer arrows={[driftedArrow]} />
          <MarkerLabel
            text={t('garage.wind.driftMarker')}
            x={drift.x}
            y={drift.y + 24}
            width={42}
          />
        </>
      )}
      <G
        transform={`translate(${aim.x} ${aim.y})`}
        fill="none"
        strokeLinecap="round"
      >
        <Path d={RETICLE_PATH} stroke={outline} strokeWidth={5} />
        <Path d={RETICLE_PATH} stroke={guide} strokeWidth={2} />
      </G>
      <MarkerLabel
        text={t('garage.wind.aimMarker')}
        x={aim.x}
        y={aim.y - 28}
        width={66}
      />
    </>
  );
}

interface Props {
  scoringSystem: ScoringSystem;
  /** Undefined while there is no result. */
  aimOffX: number | undefined;
}

export function AimOffPicture({ scoringSystem, aimOffX }: Props) {
  const { t } = useTranslation();
  // The viewport fits a square; the picture is wider, so a horizontal offset needs less zoom.
  const extent = {
    x: (aimOffX ?? 0) / (ASPECT_RATIO * USABLE_WIDTH_FRACTION),
    y: 0,
  };
  return (
    <PicturePanel label={t('garage.wind.picture')} aspectRatio={ASPECT_RATIO}>
      {size => (
        <TargetFace
          scoringSystem={scoringSystem}
          viewport={createFittedViewport(size, {
            scoringSystem,
            arrows: [extent],
            isZoomed: false,
          })}
        >
          {aimOffX !== undefined && <AimOffLayer aimOffX={aimOffX} />}
        </TargetFace>
      )}
    </PicturePanel>
  );
}
