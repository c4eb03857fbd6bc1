import { diagnoseTuning } from '..';

const NOCK_HIGH = ['nockHigh', 'lowerNockingPoint'];
const NOCK_LOW = ['nockLow', 'raiseNockingPoint'];
const STIFF_REMEDIES = [
  'increaseDrawWeight',
  'useHeavierPoint',
  'useWeakerShaft',
];
const WEAK_REMEDIES = [
  'decreaseDrawWeight',
  'useLighterPoint',
  'useStifferShaft',
];
const STIFF = ['stiff', 'softenPlunger', 'checkClearance', ...STIFF_REMEDIES];
const WEAK = ['weak', 'stiffenPlunger', 'checkClearance', ...WEAK_REMEDIES];
const MOVE_RIGHT = [
  'restTooFarLeft',
  'moveRestRight',
  'checkGrip',
  'checkClearance',
  'checkCamLean',
];
const MOVE_LEFT = [
  'restTooFarRight',
  'moveRestLeft',
  'checkGrip',
  'checkClearance',
  'checkCamLean',
];
const FINGER_CHECKS = ['checkClearance', 'checkTiller'];
const RELEASE_AID_CHECKS = ['checkClearance', 'checkCamTiming'];

// Each value is the cause, followed by the adjustments.
const VERTICAL_FINDINGS = {
  'paper fingers high': [...NOCK_HIGH, ...FINGER_CHECKS],
  'paper fingers low': [...NOCK_LOW, ...FINGER_CHECKS],
  'paper releaseAid high': [...NOCK_HIGH, 'raiseRest', ...RELEASE_AID_CHECKS],
  'paper releaseAid low': [...NOCK_LOW, 'lowerRest', ...RELEASE_AID_CHECKS],
  'bareShaft fingers high': [...NOCK_LOW, ...FINGER_CHECKS],
  'bareShaft fingers low': [...NOCK_HIGH, ...FINGER_CHECKS],
  'bareShaft releaseAid high': [
    ...NOCK_LOW,
    'lowerRest',
    ...RELEASE_AID_CHECKS,
  ],
  'bareShaft releaseAid low': [
    ...NOCK_HIGH,
    'raiseRest',
    ...RELEASE_AID_CHECKS,
  ],
};
const HORIZONTAL_FINDINGS = {
  'paper fingers left': { right: WEAK, left: STIFF },
  'paper fingers right': { right: STIFF, left: WEAK },
  'bareShaft fingers left': { right: STIFF, left: WEAK },
  'bareShaft fingers right': { right: WEAK, left: STIFF },
  'paper releaseAid left': {
    right: [...MOVE_RIGHT, ...WEAK_REMEDIES],
    left: [...MOVE_RIGHT, ...STIFF_REMEDIES],
  },
  'paper releaseAid right': {
    right: [...MOVE_LEFT, ...STIFF_REMEDIES],
    left: [...MOVE_LEFT, ...WEAK_REMEDIES],
  },
  'bareShaft releaseAid left': {
    right: [...MOVE_LEFT, ...STIFF_REMEDIES],
    left: [...MOVE_LEFT, ...WEAK_REMEDIES],
  },
  'bareShaft releaseAid right': {
    right: [...MOVE_RIGHT, ...WEAK_REMEDIES],
    left: [...MOVE_RIGHT, ...STIFF_REMEDIES],
  },
};

describe.each(['paper', 'bareShaft'])('%s', method => {
  describe.each(['fingers', 'releaseAid'])('%s', releaseType => {
    test.each(['right', 'left'])(
      'all 9 observations, %s-handed',
      handedness => {
        for (const vertical of ['high', 'level', 'low']) {
          for (const horizontal of ['left', 'center', 'right']) {
            const findings = diagnoseTuning({
              method,
              releaseType,
              handedness,
              vertical,
              horizontal,
            });
            const expected = [
              VERTICAL_FINDINGS[`${method} ${releaseType} ${vertical}`],
              HORIZONTAL_FINDINGS[`${method} ${releaseType} ${horizontal}`]?.[
                handedness
              ],
            ].filter(Boolean);
            expect(
              findings.map(({ cause, adjustments }) => [cause, ...adjustments]),
            ).toEqual(expected);
          }
        }
      },
    );
  });
});
