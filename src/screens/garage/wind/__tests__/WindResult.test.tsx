import { render, screen } from '@testing-library/react-native';
import { calculateWindCorrection } from '../../../../../core/equipment';
import { ProfileContext } from '../../../../data/contexts';
import { WindResult } from '../WindResult';

test.each([
  ['10_zone', 'Aim 3.8 rings right'],
  ['5_zone', 'Aim 1.9 colours right'],
])('23.1 cm of drift on a %s face reads %p', (scoringSystem, expected) => {
  const face = { faceDiameterCm: 122, scoringSystem };
  const correction = calculateWindCorrection({
    ...face,
    distanceM: 70,
    speedMps: 3,
    clockHour: 3,
    windFactor: null,
    cmPerClick: null,
  });
  render(
    <ProfileContext value={{ units: 'metric' }}>
      <WindResult correction={correction} face={face} />
    </ProfileContext>,
  );
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
