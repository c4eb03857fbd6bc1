import { chunk } from 'es-toolkit';
import type { AnimationObject } from 'lottie-react-native';
import {
  getCycleSeconds,
  type BreathingPattern,
} from '../../../../core/mental/breathing';
import { RING_SWATCHES } from '../../../theme';

// The abbreviated keys are those of the Lottie format.

const FRAMES_PER_SECOND = 60;
const CANVAS_SIZE = 400;
const SINE_EASING = { o: { x: [0.37], y: [0] }, i: { x: [0.63], y: [1] } };

/** Front to back. Diameters are those after exhaling (empty) and inhaling (full). */
const RINGS = [
  { color: RING_SWATCHES.gold.fill, emptyDiameter: 120, fullDiameter: 170 },
  { color: RING_SWATCHES.red.fill, emptyDiameter: 138, fullDiameter: 280 },
  { color: RING_SWATCHES.blue.fill, emptyDiameter: 156, fullDiameter: 390 },
];

function createConstant(value: number | number[]) {
  return { a: 0, k: value };
}

function parseHexColor(hexColor: string): number[] {
  const channels = chunk([...hexColor.slice(1)], 2).map(
    digits => parseInt(digits.join(''), 16) / 255,
  );
  return [...channels, 1];
}

function buildScaleKeyframes(
  { phases }: BreathingPattern,
  emptyPercent: number,
) {
  const createKeyframe = (t: number, percent: number) => ({
    t,
    s: [percent, percent, 100],
    ...SINE_EASING,
  });
  const keyframes = [createKeyframe(0, emptyPercent)];
  let frame = 0;
  for (const { kind, seconds } of phases) {
    frame += seconds * FRAMES_PER_SECOND;
    const isFull = kind === 'inhale' || kind === 'holdFull';
    keyframes.push(createKeyframe(frame, isFull ? 100 : emptyPercent));
  }
  return keyframes;
}

/** One cycle of `pattern`, as a target face that scales up on inhaling and down on exhaling. */
export function buildBreathingAnimation(
  pattern: BreathingPattern,
): AnimationObject {
  const frameRange = {
    ip: 0,
    op: getCycleSeconds(pattern) * FRAMES_PER_SECOND,
  };
  return {
    v: '5.7.0',
    fr: FRAMES_PER_SECOND,
    w: CANVAS_SIZE,
    h: CANVAS_SIZE,
    ...frameRange,
    assets: [],
    layers: RINGS.map(({ color, emptyDiameter, fullDiameter }, index) => ({
      ty: 4,
      ind: index + 1,
      nm: `Ring ${index + 1}`,
      st: 0,
      ...frameRange,
      ks: {
        a: createConstant([0, 0, 0]),
        p: createConstant([CANVAS_SIZE / 2, CANVAS_SIZE / 2, 0]),
        r: createConstant(0),
        o: createConstant(100),
        s: {
          a: 1,
          k: buildScaleKeyframes(pattern, (100 * emptyDiameter) / fullDiameter),
        },
      },
      shapes: [
        {
          ty: 'el',
          d: 1,
          p: createConstant([0, 0]),
          s: createConstant([fullDiameter, fullDiameter]),
        },
        {
          ty: 'fl',
          r: 1,
          c: createConstant(parseHexColor(color)),
          o: createConstant(100),
        },
      ],
    })),
  };
}
