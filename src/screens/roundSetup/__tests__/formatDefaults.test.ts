import { STANDARD_FORMATS } from '../../../../core/scoring';
import { getInitialFormatValues } from '../formatDefaults';

const { wa18, wa18_compound_triple, wa720_60 } = STANDARD_FORMATS;
const SETUPS = [
  { id: 'recurveId', bowType: 'recurve' },
  { id: 'compoundId', bowType: 'compound' },
];

function getValues(bowType, setupId, rounds = []) {
  return getInitialFormatValues(
    { bowType, units: 'metric' },
    { rounds, setups: SETUPS, setupId },
  );
}

test.each([
  ['compound', null, true, 'wa720_50_c'],
  ['recurve', 'compoundId', true, 'wa720_50_c'],
  ['compound', 'recurveId', false, 'wa720_70'],
  ['barebow', 'deletedId', false, 'wa720_50_b'],
])(
  'a %s profile with setup %p defaults to inner ten %p and %s',
  (bowType, setupId, isInnerTen, wa720FormatId) => {
    expect(getValues(bowType, setupId)).toMatchObject({
      isInnerTen,
      wa720FormatId,
    });
  },
);

test('a compound archer who turned the inner ten off keeps it off', () => {
  expect(getValues('compound', null, [wa720_60, wa18])).toMatchObject({
    roundType: 'wa720',
    wa720FormatId: 'wa720_60',
    isInnerTen: false,
  });
});

test('the inner ten does not carry over to another bow type, but the face does', () => {
  const rounds = [{ ...wa18_compound_triple, setupId: 'compoundId' }];
  expect(getValues('compound', 'recurveId', rounds)).toMatchObject({
    isInnerTen: false,
    indoorFace: 'triple',
  });
});
