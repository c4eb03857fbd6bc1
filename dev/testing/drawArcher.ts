import type { Vector } from '../../core/formAnalysis';

const DRAWING_SIZE = { width: 640, height: 480 };

const COLORS = {
  skin: '#e0ac8a',
  shirt: '#2a62b8',
  trousers: '#2b2f3a',
  hair: '#3a2718',
  outline: '#4a3428',
  bow: '#6b2d12',
};

// In pixels from the hip centre, for a right-handed archer seen from the chest.
const HIP_CENTER = { x: 270, y: 275 };
const BOW_SHOULDER = { x: 36, y: -112 };
const DRAW_SHOULDER = { x: -36, y: -112 };
const UPPER_ARM_LENGTH = 58;
const FOREARM_LENGTH = 56;
const HAND_LENGTH = 11;

export interface ArcherPosture {
  /** Away from the target. */
  leanDegrees: number;
  bowElbowDegrees: number;
  bowArmDropDegrees: number;
  /** 0 with the hand at the bow, 1 at anchor. */
  drawFraction: number;
  /** 0 at anchor, 1 with the hand behind the neck. */
  recoilFraction: number;
  isStringHeld: boolean;
}

function movePoint(
  { x, y }: Vector,
  length: number,
  clockwiseDegrees: number,
): Vector {
  const radians = (clockwiseDegrees * Math.PI) / 180;
  return {
    x: x + length * Math.cos(radians),
    y: y + length * Math.sin(radians),
  };
}

function drawLine(points: Vector[], color: string, width: number): string {
  return `<polyline points="${points.map(({ x, y }) => `${x},${y}`).join(' ')}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

function drawLimb(points: Vector[], color: string, width: number): string {
  return (
    drawLine(points, COLORS.outline, width + 3) + drawLine(points, color, width)
  );
}

function drawArm(
  shoulder: Vector,
  elbow: Vector,
  wrist: Vector,
  hand: Vector,
): string {
  const sleeveEnd = {
    x: 0.65 * shoulder.x + 0.35 * elbow.x,
    y: 0.65 * shoulder.y + 0.35 * elbow.y,
  };
  return [
    drawLimb([shoulder, elbow], COLORS.skin, 18),
    drawLimb([shoulder, sleeveEnd], COLORS.shirt, 23),
    drawLimb([elbow, wrist], COLORS.skin, 14),
    `<ellipse cx="${hand.x}" cy="${hand.y}" rx="12" ry="9" fill="${COLORS.skin}" stroke="${COLORS.outline}" stroke-width="1.5"/>`,
  ].join('');
}

function drawLeg(side: number): string {
  const ankle = { x: 36 * side, y: 165 };
  return (
    drawLimb(
      [{ x: 18 * side, y: 5 }, { x: 28 * side, y: 85 }, ankle],
      COLORS.trousers,
      30,
    ) +
    `<ellipse cx="${ankle.x + 5 * side}" cy="${ankle.y + 16}" rx="20" ry="10" fill="#f2f2f2" stroke="${COLORS.outline}"/>`
  );
}

const TRUNK_AND_HEAD = `
  <g stroke="${COLORS.outline}" stroke-width="1.5">
    <rect x="-10" y="-140" width="22" height="24" fill="${COLORS.skin}"/>
    <path d="M-42,-120 L-12,-125 Q0,-112 13,-125 L42,-120 L33,-45 L35,4 L-35,4 L-33,-45 Z" fill="${COLORS.shirt}"/>
    <ellipse cx="3" cy="-158" rx="20" ry="25" fill="${COLORS.skin}"/>
    <path d="M-18,-152 Q-26,-188 4,-187 Q25,-186 23,-168 Q4,-177 -8,-166 L-11,-152 Z" fill="${COLORS.hair}"/>
    <ellipse cx="-14" cy="-156" rx="4" ry="6" fill="${COLORS.skin}"/>
    <path d="M12,-161 L16,-151 L10,-150 M4,-143 Q10,-140 16,-144 M-1,-166 h8 M14,-166 h7" fill="none"/>
  </g>
  <circle cx="3" cy="-161" r="2.2"/><circle cx="17" cy="-161" r="2.2"/>`;

function drawBow(
  grip: Vector,
  drawHand: Vector,
  { isStringHeld, drawFraction }: ArcherPosture,
): string {
  const bend = isStringHeld ? drawFraction : 0;
  const tipX = grip.x - 40 - 28 * bend;
  const halfHeight = 140 - 14 * bend;
  const top = { x: tipX, y: grip.y - halfHeight };
  const bottom = { x: tipX, y: grip.y + halfHeight };
  const nock = movePoint(drawHand, HAND_LENGTH, 0);
  return [
    `<path d="M${top.x},${top.y} Q${2 * grip.x - tipX},${grip.y} ${bottom.x},${bottom.y}" fill="none" stroke="${COLORS.bow}" stroke-width="5"/>`,
    drawLine(isStringHeld ? [top, nock, bottom] : [top, bottom], '#333', 1),
    isStringHeld
      ? drawLine([nock, { x: nock.x + 175, y: grip.y - 12 }], '#111', 2)
      : '',
  ].join('');
}

/** An SVG picture that the pose model reads as a person. */
export function drawArcher(posture: ArcherPosture): string {
  const {
    leanDegrees,
    bowElbowDegrees,
    bowArmDropDegrees,
    drawFraction,
    recoilFraction,
  } = posture;
  const halfBend = (180 - bowElbowDegrees) / 2;
  const bowElbow = movePoint(
    BOW_SHOULDER,
    UPPER_ARM_LENGTH,
    bowArmDropDegrees + halfBend,
  );
  const bowWrist = movePoint(
    bowElbow,
    FOREARM_LENGTH,
    bowArmDropDegrees - halfBend,
  );
  const grip = movePoint(bowWrist, HAND_LENGTH, bowArmDropDegrees - halfBend);
  const drawWrist = {
    x: 68 - 82 * drawFraction - 54 * recoilFraction,
    y: -127 - 8 * recoilFraction,
  };
  const drawElbow = {
    x: 14 - 96 * drawFraction - 10 * recoilFraction,
    y: -122 - 10 * drawFraction + 38 * recoilFraction,
  };
  const drawHand = movePoint(drawWrist, HAND_LENGTH, -35 * recoilFraction);
  const { width, height } = DRAWING_SIZE;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="${width}" height="${height}" fill="#d9e4ec"/>
    <rect y="390" width="${width}" height="${height}" fill="#8fae72"/>
    <g transform="translate(${HIP_CENTER.x} ${HIP_CENTER.y})" stroke-linecap="round" stroke-linejoin="round">
      ${drawLeg(-1)}${drawLeg(1)}
      <g transform="rotate(${-leanDegrees})">
        ${TRUNK_AND_HEAD}
        ${drawBow(grip, drawHand, posture)}
        ${drawArm(BOW_SHOULDER, bowElbow, bowWrist, grip)}
        ${drawArm(DRAW_SHOULDER, drawElbow, drawWrist, drawHand)}
      </g>
    </g>
  </svg>`;
}
