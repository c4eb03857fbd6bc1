import { calculateWindCorrection } from '..';

function calculateCorrection(overrides = {}) {
  return calculateWindCorrection({
    distanceM: 70,
    speedMps: 3,
    clockHour: 3,
    windFactor: null,
    cmPerClick: 1,
    faceDiameterCm: 122,
    scoringSystem: '10_zone',
    ...overrides,
  });
}

test('wind from the right drifts left: aim right, or move the sight left', () => {
  expect(calculateCorrection()).toEqual({
    driftCm: -23.1,
    aimOffX: expect.closeTo(0.3787, 4),
    aimOffRings: expect.closeTo(3.787, 3),
    sightClicks: -23,
  });
});

test.each([{ clockHour: 12 }, { clockHour: 6 }, { speedMps: 0 }])(
  '%p gives exactly 0',
  overrides => {
    expect(calculateCorrection(overrides)).toEqual({
      driftCm: 0,
      aimOffX: 0,
      aimOffRings: 0,
      sightClicks: 0,
    });
  },
);

test.each([1, 2, 3, 4, 5])(
  'hour %p mirrors the hour opposite the line of fire',
  clockHour => {
    const input = { distanceM: 50, speedMps: 2 };
    const fromRight = calculateCorrection({ ...input, clockHour });
    const fromLeft = calculateCorrection({
      ...input,
      clockHour: 12 - clockHour,
    });
    expect(Object.values(fromLeft)).toEqual(
      Object.values(fromRight).map(value => -value),
    );
  },
);

test('windFactor scales the drift, and a null cmPerClick gives no clicks', () => {
  expect(
    calculateCorrection({ windFactor: 0.2, cmPerClick: null }),
  ).toMatchObject({ driftCm: -42, sightClicks: null });
});

test.each([
  [80, '10_zone_6_ring', 4],
  [40, '10_zone_5_ring_compound', 2],
  [122, '5_zone', 12.2],
])(
  'a ring of the %p cm %s face is %p cm wide',
  (faceDiameterCm, scoringSystem, widthCm) => {
    expect(
      calculateCorrection({ faceDiameterCm, scoringSystem }).aimOffRings,
    ).toBeCloseTo(23.1 / widthCm, 6);
  },
);
