const entries = {
  round: {
    term: 'Round',
    meaning:
      'A set number of arrows at set distances, added up to one score. For any other distance, or to just practise, choose Custom.',
  },
  worldArchery: {
    term: 'WA',
    meaning:
      'World Archery. WA 720 and WA 1440 are named after their top scores.',
  },
  threeD: { term: '3D', meaning: 'A course of foam animal targets.' },
  face: {
    term: 'Face',
    meaning:
      'The paper target. Its size is its width, usually printed in a corner. A triple face has three small targets, one for each arrow.',
  },
  end: {
    term: 'End',
    meaning: 'The arrows that you shoot before collecting them.',
  },
  xAndMiss: {
    term: 'X and M',
    meaning:
      'X is the smallest ring, inside the 10. M is a miss; any arrow that scores is a hit.',
  },
  lineCutter: {
    term: 'Line cutter',
    meaning: 'An arrow that touches a line scores the higher ring.',
  },
  group: {
    term: 'Group',
    meaning: 'Your arrows taken together. The green cross is their middle.',
  },
  groupSize: {
    term: '90% group',
    meaning:
      'The oval in which nine of every ten of your arrows are likely to land, leaving out strays.',
  },
  spread: {
    term: 'Spread',
    meaning:
      'Your arrows’ average distance from their middle: the dashed circle. Smaller is better.',
  },
  bias: {
    term: 'Bias',
    meaning: 'Which way your group sits from the centre: the green arrow.',
  },
  couldBeChance: {
    term: 'Could be chance',
    meaning:
      'Too few arrows to tell a real bias from luck. Keep the same aim for now.',
  },
  currentValue: {
    term: 'Now',
    meaning:
      'The average of your last five rounds. Longer rounds count for more.',
  },
  consistency: {
    term: 'Consistency',
    meaning:
      'How much your average arrow swings from end to end, in points. Lower is steadier.',
  },
  fatigue: {
    term: 'Fatigue',
    meaning:
      'How much lower you score in the last third of a distance than in the first. Below zero, you finish stronger.',
  },
  handicap: {
    term: 'Handicap',
    meaning:
      'The Archery GB rating of your last five rounds. It allows for distance and face size, and lower is better. Open practice, 3D and short rounds have none.',
  },
  flyers: {
    term: 'Flyers',
    meaning: 'Stray arrows that land far outside your usual group.',
  },
  stance: {
    term: 'Stance',
    meaning: 'How you stand: your feet, hips and upper body.',
  },
  anchor: {
    term: 'Anchor',
    meaning: 'Where your drawing hand rests on your face.',
  },
  hold: {
    term: 'Hold',
    meaning: 'The time from reaching your anchor to letting go.',
  },
  bowArm: { term: 'Bow arm', meaning: 'The arm that holds the bow.' },
  release: { term: 'Release', meaning: 'Letting the string go.' },
  followThrough: {
    term: 'Follow-through',
    meaning: 'Keeping your position until the arrow lands.',
  },
  boss: {
    term: 'Boss',
    meaning:
      'The block that stops your arrows, also called a bale. A bare or blank one has no paper face.',
  },
  clicker: {
    term: 'Clicker',
    meaning: 'A blade that clicks when you have drawn the arrow far enough.',
  },
  crawl: {
    term: 'Crawl',
    meaning:
      'How far below the arrow your fingers hold the string. Barebow archers change it with distance; beginners can leave it out.',
  },
  gold: { term: 'Gold', meaning: 'The yellow middle of the face.' },
  hook: {
    term: 'Hook',
    meaning: 'The hold of your fingers, or your release aid, on the string.',
  },
  letDown: {
    term: 'Let down',
    meaning: 'Ease the string forward without shooting.',
  },
  nock: {
    term: 'Nock',
    meaning: 'The clip at the back of an arrow, or to clip it on the string.',
  },
  peep: {
    term: 'Peep',
    meaning: 'The small ring in a compound’s string that you look through.',
  },
  riser: {
    term: 'Riser',
    meaning: 'The rigid middle of the bow, with the grip.',
  },
  tab: {
    term: 'Tab',
    meaning: 'The leather pad that protects your string fingers.',
  },
};

export const glossary = { title: 'What the words mean', entries };
