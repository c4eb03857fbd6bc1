import { AnalysisError } from '../analysisError';
import { resolveHandedness } from '../resolveHandedness';

const SCORES = { anchor: 90, release: 90 };

/** `outcomes` maps each pass to the handedness that it detects, `noDrawArm` or a failure reason. */
async function runPasses(angle, outcomes) {
  const analyseAs = jest.fn(async handedness => {
    const outcome = outcomes[handedness];
    const name = `${handedness} pass`;
    if (outcome === 'noDrawArm')
      return {
        analysis: { name, scores: { anchor: null, release: null } },
        tags: { handedness },
      };
    if (!['left', 'right'].includes(outcome))
      throw new AnalysisError(outcome, '');
    return {
      analysis: { name, scores: SCORES },
      tags: { handedness: outcome },
    };
  });
  const result = await resolveHandedness(
    { angle, handedness: 'right' },
    analyseAs,
  ).then(
    clip => clip.analysis.name,
    error => error.reason,
  );
  return [result, analyseAs.mock.calls.length];
}

test.each([
  ['side', { right: 'right' }, 'right pass', 1],
  ['side', { right: 'left', left: 'left' }, 'left pass', 2],
  ['side', { right: 'left', left: 'noShot' }, 'right pass', 2],
  ['side', { right: 'noShot' }, 'noShot', 1],
  ['rear', { right: 'noShot', left: 'left' }, 'left pass', 2],
  ['rear', { right: 'noShot', left: 'right' }, 'noShot', 2],
  ['rear', { right: 'noShot', left: 'timeout' }, 'timeout', 2],
  ['rear', { right: 'noDrawArm', left: 'left' }, 'left pass', 2],
  ['rear', { right: 'noDrawArm', left: 'noDrawArm' }, 'right pass', 2],
  ['rear', { right: 'noArcher' }, 'noArcher', 1],
])(
  'a right-handed %s tag with passes %j gives %s',
  async (angle, outcomes, expected, passCount) => {
    expect(await runPasses(angle, outcomes)).toEqual([expected, passCount]);
  },
);
