import { createDateTickFormatter, formatRelativeDay } from '../dates';

test.each([
  ['2027-01-10', '10 Jan 2027'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-08', 'Today'],
  ['2027-01-07T23:59', 'Yesterday'],
  ['2027-01-02', 'Saturday'],
  ['2027-01-01', '1 Jan 2027'],
])('at 00:01 on Friday 8 January, %s is %p', (isoValue, expected) => {
  expect(formatRelativeDay(isoValue, new Date(2027, 0, 8, 0, 1))).toBe(
    expected,
  );
});

test.each([
  ['2026-01-09', '8 Jan'],
  ['2026-01-08', 'Jan ’27'],
])('an axis from %s formats 2027-01-08 as %p', (firstDate, expected) => {
  const formatTick = createDateTickFormatter([firstDate, '2027-01-08']);
  expect(formatTick('2027-01-08')).toBe(expected);
});
