import { render } from '@testing-library/react-native';
import { useProfile } from '../../../data/contexts';
import { usePeer } from '../../../data/links/linkQueries';
import '../../../i18n';
import { DrillRow } from '../../training/drills/DrillRow';
import { CheckpointDrills } from '../report/CheckpointDrills';

jest.mock('../../../data/contexts');
jest.mock('../../../data/links/linkQueries', () => ({ usePeer: jest.fn() }));
jest.mock('../../../navigation/hooks', () => ({ useAppNavigation: jest.fn() }));
jest.mock('../../training/drills/DrillRow', () => ({ DrillRow: jest.fn() }));

test.each([
  ["a beginner's report", { level: 'beginner' }, 'beginner'],
  ['their own report', undefined, 'competitive'],
])(
  "a competitive coach who opens %s gets drills for its archer's level",
  (_name, peer, expectedLevel) => {
    DrillRow.mockClear();
    useProfile.mockReturnValue({ level: 'competitive' });
    usePeer.mockReturnValue(peer);
    render(
      <CheckpointDrills checkpoint="bowArm" bowType="recurve" archerId="1" />,
    );
    const [[{ drill }]] = DrillRow.mock.calls;
    expect(drill.level).toBe(expectedLevel);
  },
);
