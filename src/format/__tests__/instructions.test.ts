import { DRILLS } from '../../../core/training';
import { en } from '../../locales/en';
import { getDrillText } from '../../screens/training/drills/drillText';
import { formatInstruction } from '../instructions';

test.each([
  ['A bare boss at 5 m.', 'A bare boss at 5\u00a0yd.'],
  ['A target at 18 m or more.', 'A target at 20\u00a0yd or more.'],
  ['Room from 10 to 40 m.', 'Room from 10 to 40\u00a0yd.'],
  ['Move to 10, 14 and 18 m.', 'Move to 10, 15 and 20\u00a0yd.'],
  ['A 122 cm face at 70 m.', 'A 122 cm face at 80\u00a0yd.'],
  ['2.5 cm tape', '1\u00a0in tape'],
  ['Within 2 mm on 15 of 18 shots.', 'Within 1/16\u00a0in on 15 of 18 shots.'],
  ['About 2 kg.', 'About 4\u00a0lb.'],
  ['A metre of string.', 'A yard of string.'],
  ['Rest for 2 minutes.', 'Rest for 2 minutes.'],
])('"%s" in imperial units is "%s"', (text, expectedText) => {
  expect(formatInstruction(text, 'imperial')).toBe(expectedText);
  expect(formatInstruction(text, 'metric')).toBe(text);
});

test('no drill or programme stage has a metric unit in imperial units', () => {
  const texts = [
    ...DRILLS.map(drill => getDrillText(drill.id)),
    ...Object.values(en.mental.programme.stages),
  ].flatMap(entry => Object.values(entry).flat().map(String));
  const hasMetricUnit = text =>
    /\b(mm|cm(?! face)|m|km|kg)\b|metre/i.test(text);
  expect(texts.filter(hasMetricUnit).length).toBeGreaterThan(50);
  expect(
    texts
      .map(text => formatInstruction(text, 'imperial'))
      .filter(hasMetricUnit),
  ).toEqual([]);
});
