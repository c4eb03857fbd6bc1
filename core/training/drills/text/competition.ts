export const competition = {
  firstScorecard: {
    title: 'Mini competition',
    purpose: 'Get used to how a scored round runs.',
    equipment: 'The shot timer and a target at a comfortable distance.',
    steps: [
      'Go to the line on two blasts and shoot on one.',
      'Shoot three arrows, step back, and collect on three blasts.',
      'Call your arrows from highest to lowest before you touch any.',
      'Score six ends.',
    ],
    success:
      'You follow the signals without thinking and keep your usual routine.',
  },
  firstEndCounts: {
    title: 'First end counts',
    purpose: 'Be ready from the very first arrow.',
    equipment: 'A stretch band and your usual target.',
    steps: [
      'Make ten band draws and picture one good shot.',
      'Score your first end of three.',
      'Score three more ends.',
      'If the first was the lowest, add five band draws next time.',
    ],
    success: 'Your first end is as good as the others.',
  },
  timedEnds: {
    title: 'On the clock',
    purpose: 'Know how much time you really have.',
    equipment: 'The shot timer and a target at your event distance.',
    steps: [
      'Shoot two ends of six on the clock, and note the time left.',
      'In the third end, let down twice on purpose.',
      'In the fourth, wait thirty seconds before you start.',
      'Save time between arrows, never during the shot.',
    ],
    success: 'The amber light does not change your rhythm.',
  },
  threeStarts: {
    title: 'Three first ends',
    purpose: 'Practise starting, three times in one session.',
    equipment: 'A stretch band and a target at your event distance.',
    steps: [
      'Make five band draws, picture a shot, and score an end of six.',
      'Sit down for six minutes.',
      'Repeat the same preparation and score another end.',
      'Do it once more, and compare all three with your average end.',
    ],
    success: 'All three ends are within two points of your average.',
  },
  halfRound: {
    title: 'Half a round',
    purpose: 'Test your technique under scoring conditions.',
    equipment: 'The shot timer and your event’s face and distance.',
    steps: [
      'Set one goal about how you will shoot, not what you will score.',
      'Score 36 arrows on the clock.',
      'Change nothing but your sight.',
      'Note one thing that held up and one to train.',
    ],
    success: 'You kept to your goal on 30 of the 36 arrows.',
  },
  paperOpponent: {
    title: 'Paper opponent',
    purpose: 'Practise needing a score.',
    equipment: 'The shot timer and a target at your event distance.',
    steps: [
      'Give an opponent your average three-arrow end, rounded up.',
      'Play a match on the clock: sets, or total score for compound.',
      'Before each last arrow, say what you need.',
      'Play again, one point harder if you won.',
    ],
    success: 'Your last arrows score as well as your first.',
  },
  oneArrowShootOff: {
    title: 'One arrow to win',
    purpose: 'Deliver a single good shot after a wait.',
    equipment: 'The shot timer, a fresh face and something small to play for.',
    steps: [
      'Wait off the line for two minutes.',
      'Set the timer for one arrow and walk up on the signal.',
      'Shoot, and measure from the centre.',
      'Do this six times, against a partner or your previous arrow.',
    ],
    success: 'All six go on the first draw, in your usual time.',
  },
  unmarkedDistances: {
    title: 'Judge and shoot',
    purpose: 'Commit to a distance on an unmarked or 3D course.',
    equipment: 'A field or 3D course, a rangefinder and a notebook.',
    steps: [
      'At each peg, judge the distance in two ways, such as by halves and by target size.',
      'Settle on one figure and shoot one arrow.',
      'Only then measure it, and note your error.',
      'Do twelve targets, and look for a habit of judging long or short.',
    ],
    success: 'Nine of twelve estimates are within 2 m.',
    safety: 'Follow the course’s direction, and check that each lane is clear.',
  },
  dressRehearsal: {
    title: 'Dress rehearsal',
    purpose: 'Meet every part of the event before the day itself.',
    equipment: 'Your event clothing, food and spares, and the shot timer.',
    steps: [
      'Start at the event’s time of day, with your event warm-up.',
      'Score the whole round on the clock, with the real break.',
      'Change to a spare tab or release for one end.',
      'Write down whatever surprised you.',
    ],
    success:
      'Your first and last ends match the middle, and nothing was missing from your bag.',
  },
};
