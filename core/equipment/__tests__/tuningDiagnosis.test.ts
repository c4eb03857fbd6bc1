import { diagnoseTuning } from '..';

const NOCK_HIGH = ['nockHigh', 'lowerNockingPoint'];
const NOCK_LOW = ['nockLow', 'raiseNockingPoint'];
const STIFF = [
  'stiff',
  'softenPlunger',
  'checkClearance',
  'increaseDrawWeight',
  'useHeavierPoint',
  'useWeakerShaft',
];
const WEAK = [
  'weak',
  'stiffenPlunger',
  'checkClearance',
  'decreaseDrawWeight',
  'useLighterPoint',
  'useStifferShaft',
];
const ALIGNMENT_CHECKS = [
  'checkGrip',
  'checkClearance',
  'checkCamLean',
  'checkSpine',
];
const MOVE_RIGHT = ['restMisaligned', 'moveRestRight', ...ALIGNMENT_CHECKS];
const MOVE_LEFT = ['restMisaligned', 'moveRestLeft', ...ALIGNMENT_CHECKS];

// Each value is the cause, followed by the adjustments.
const VERTICAL_FINDINGS = {
  'paper fingers high': NOCK_HIGH,
  'paper fingers low': NOCK_LOW,
  'paper releaseAid high': [...NOCK_HIGH, 'raiseRest'],
  'paper releaseAid low': [...NOCK_LOW, 'lowerRest'],
  'bareShaft fingers high': NOCK_LOW,
  'bareShaft fingers low': NOCK_HIGH,
  'bareShaft releaseAid high': [...NOCK_LOW, 'lowerRest'],
  'bareShaft releaseAid low': [...NOCK_HIGH, 'raiseRest'],
};
const HORIZONTAL_FINDINGS = {
  'paper fingers left': { right: WEAK, left: STIFF },
  'paper fingers right': { right: STIFF, left: WEAK },
  'bareShaft fingers left': { right: STIFF, left: WEAK },
  'bareShaft fingers right': { right: WEAK, left: STIFF },
  'paper releaseAid left': { right: MOVE_RIGHT, left: MOVE_RIGHT },
  'paper releaseAid right': { right: MOVE_LEFT, left: MOVE_LEFT },
  'bareShaft releaseAid left': { right: MOVE_LEFT, left: MOVE_LEFT },
  'bareShaft releaseAid right': { right: MOVE_RIGHT, left: MOVE_RIGHT },
};

describe.each([
  ['recurve', 'fingers', 'checkTiller'],
  ['barebow', 'fingers', 'checkTiller'],
  ['compound', 'fingers', 'checkCamTiming'],
  ['compound', 'releaseAid', 'checkCamTiming'],
])('%s with %s', (bowType, releaseType, limbCheck) => {
  test.each([
    ['paper', 'right'],
    ['paper', 'left'],
    ['bareShaft', 'right'],
    ['bareShaft', 'left'],
  ])('all 9 %s observations, %s-handed', (method, handedness) => {
    for (const vertical of ['high', 'level', 'low']) {
      for (const horizontal of ['left', 'center', 'right']) {
        const findings = diagnoseTuning({
          method,
          bowType,
          releaseType,
          handedness,
          vertical,
          horizontal,
        });
        const verticalFinding =
          VERTICAL_FINDINGS[`${method} ${releaseType} ${vertical}`];
        const expected = [
          verticalFinding && [...verticalFinding, 'checkClearance', limbCheck],
          HORIZONTAL_FINDINGS[`${method} ${releaseType} ${horizontal}`]?.[
            handedness
          ],
        ].filter(Boolean);
        expect(
          findings.map(({ cause, adjustments }) => [cause, ...adjustments]),
        ).toEqual(expected);
      }
    }
  });
});
