import { STANDARD_FORMATS } from '../../../../core/scoring';
import { getInitialFormatValues } from '../formatDefaults';

const { wa18_compound_triple, wa720_60 } = STANDARD_FORMATS;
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
  ['compound', null, 'wa720_50_c'],
  ['recurve', 'compoundId', 'wa720_50_c'],
  ['compound', 'recurveId', 'wa720_70'],
  ['barebow', 'deletedId', 'wa720_50_b'],
])(
  'a %s profile with setup %p defaults to the outer ten and %s',
  (bowType, setupId, wa720FormatId) => {
    expect(getValues(bowType, setupId)).toMatchObject({
      isInnerTen: false,
      wa720FormatId,
    });
  },
);

test('a compound archer who turned the inner ten on keeps it on', () => {
  expect(
    getValues('compound', null, [wa720_60, wa18_compound_triple]),
  ).toMatchObject({
    roundType: 'wa720',
    wa720FormatId: 'wa720_60',
    isInnerTen: true,
  });
});

test('the inner ten does not carry over to another bow type, but the face does', () => {
  const rounds = [{ ...wa18_compound_triple, setupId: 'compoundId' }];
  expect(getValues('compound', 'recurveId', rounds)).toMatchObject({
    isInnerTen: false,
    indoorFace: 'triple',
  });
});
