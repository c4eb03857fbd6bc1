export const spine = {
  picture: 'The suggested spine, on a scale from stiff to weak',
  stiffer: 'Stiffer',
  weaker: 'Weaker',
  ownMarker: 'Yours: {{spine}}',
  range: 'Spine {{minSpine}} to {{maxSpine}}',
  singleValue: 'Spine {{minSpine}}',
  basis: 'Easton’s chart at {{weightLb}}\u00a0lb and {{lengthIn}}\u00a0in',
  adjustedBasis:
    'Easton’s chart at an adjusted {{weightLb}}\u00a0lb and {{lengthIn}}\u00a0in',
  incomplete: 'Enter your draw weight and arrow length.',
  outsideChart: 'Outside the chart',
  lengthOutside:
    'It covers arrows of {{min}} to {{max}}\u00a0in, so there is no suggestion.',
  weightOutside:
    'It covers {{min}} to {{max}}\u00a0lb. This bow and point count as {{weightLb}}\u00a0lb.',
  ratings: {
    stiff: 'Your {{spine}} arrows are stiffer than this range.',
    matched: 'Your {{spine}} arrows are in this range.',
    weak: 'Your {{spine}} arrows are weaker than this range.',
  },
  recurveAdvice:
    'For a recurve or barebow, choose the weaker end: the higher number.',
  caution:
    'Makers’ charts differ. Check the one for your shafts before you buy.',
};

export const foc = {
  picture: 'An arrow, with its middle and its balance point',
  middle: 'Middle',
  usualZone: '{{min}} to {{max}}%',
  unit: 'Measured in',
  units: { in: 'Inches', cm: 'Centimetres' },
  result: 'FOC {{percent}}%',
  incomplete: 'Enter the arrow’s length and its balance point.',
  offArrow:
    'The balance point must be less than the arrow length. Measure both from the nock throat.',
  ratings: {
    negative:
      'That is behind the middle, where no finished arrow should balance. Measure from the nock, with the point fitted.',
    low: 'Below the usual {{min}} to {{max}}%, so the arrow may fly unsteadily. A heavier point moves the balance forward.',
    usual: 'Within the usual {{min}} to {{max}}%.',
    high: 'Above the usual {{min}} to {{max}}%, so the arrow may drop early. A lighter point moves the balance back.',
  },
  method:
    'FOC, or front of centre, is how far ahead of its middle an arrow balances. Rest a finished arrow on an edge and mark where it lies level.',
};

export const sightMarks = {
  chart: 'Your sight marks by distance, with the predicted curve',
  picture: 'A sight and its scale',
  crawlPicture: 'Three fingers on the string, a crawl below the arrow',
  crawl: 'Crawl',
  legend: 'Dots are measured · Dashes\u00a0are\u00a0predicted',
  needsSetup: 'Sight marks belong to a setup',
  empty: {
    title: 'No marks yet',
    message:
      'A mark is your sight’s setting for one distance. Add two, and Nockline predicts the others.',
    message_barebow:
      'A mark is your crawl for one distance: how far below the arrow you hold the string. Add two, and Nockline predicts the others.',
  },
  add: 'Add a mark',
  newTitle: 'New mark',
  editTitle: 'Edit mark',
  delete: 'Delete mark',
  deleted: 'Mark deleted',
  mark: 'Mark',
  markHint: 'The number on your sight’s scale.',
  markHint_barebow: 'Your crawl: the gap from arrow to fingers.',
  predictFor: 'Predict a distance',
  measured: 'Measured',
  predicted: 'Predicted',
  uncertainties: {
    extrapolated:
      'This is beyond the distances you have marked, so it is less certain. Shoot a sighter first.',
    implausible:
      'Your marks bend the curve in a way that an arrow does not fly, so this could be well off. Shoot a mark near this distance.',
  },
  uncertainMark: '({{mark}})',
  approximately: '≈\u00a0{{mark}}',
  refusals: {
    tooFewMarks:
      'No prediction: add marks at two different distances, well apart.',
    outsideRange:
      'No prediction: that is too far from your marks. They predict from {{min}} to {{max}}.',
    reversed:
      'No prediction: the curve through your marks has turned back on itself at that distance. Shoot a mark there.',
  },
  outlier:
    'Your {{distance}} mark disagrees with the rest, which bends every prediction. Check it, or shoot it again.',
  disagreement:
    'Your marks disagree, and it is not clear which one is off. Check them, or add another distance.',
  outlierTag: 'Disagrees with the rest',
  replacedTag: 'Replaced by a newer mark',
  tableHeader: 'Your marks',
  cardTitle: 'Sight card',
  cardLegend:
    'Bold is measured · ≈ is predicted\nBrackets are less certain: shoot a sighter first',
};

export const wind = {
  picture:
    'Where to aim on the face, and where the wind takes an arrow aimed at the middle',
  aimMarker: 'Aim here',
  driftMarker: 'Drift',
  direction: 'Wind from (target at 12)',
  hour: '{{hour}} o’clock',
  speed: 'Wind speed',
  speedUnit: 'Speed unit',
  face: 'Face',
  incomplete: 'Enter the distance and the wind speed.',
  aimOff: 'Aim {{rings}} rings {{side}}',
  aimOffColors: 'Aim {{rings}} colours {{side}}',
  aimCenter: 'Aim at the middle',
  drift: 'Drift {{length}} {{side}}',
  noDrift: 'Drift {{length}}',
  clicks_zero: '0 clicks: leave the sight as it is',
  clicks_one: 'Or move the sight {{count}} click {{side}}',
  clicks_other: 'Or move the sight {{count}} clicks {{side}}',
  offFace: 'That aiming point is off the face. Wait for a lull if you can.',
  caution:
    'A rule of thumb: change the wind factor until it matches your arrows. A click moves the arrow further at a longer distance, so enter its movement for this one.',
};
