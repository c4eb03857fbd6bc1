export const aiming = {
  followTheGroup: {
    title: 'Follow the group',
    purpose:
      'Move a whole group to the middle instead of chasing single arrows.',
    equipment: 'A target at 10 to 18 m.',
    steps: [
      'Shoot six arrows with exactly the same aim.',
      'Find the middle of the group.',
      'Move your sight a little toward the group. With no sight, move your aiming point the opposite way.',
      'Repeat twice, changing one direction at a time.',
    ],
    success: 'Your arrows fall evenly around the gold.',
  },
  aimAndLetDown: {
    title: 'Aim and come down',
    purpose: 'Learn that being on the gold does not mean that you must shoot.',
    equipment: 'A large face at 5 m.',
    steps: [
      'Decide before you draw that you will not shoot.',
      'Rest your aim on the gold for three seconds.',
      'Let down slowly and rest for twenty.',
      'After three let-downs, shoot one arrow. Do this three times.',
    ],
    success: 'You can sit on the gold calmly, whether or not you will shoot.',
    safety: 'Always draw with an arrow nocked and pointing at the boss.',
  },
  gapChart: {
    title: 'Map your gaps',
    purpose: 'Know where to put the arrow’s point at each distance.',
    equipment: 'A large face, a notebook, and bosses at 10, 15 and 18 m.',
    steps: [
      'At 10 m, put the point on the bottom of the face and shoot six.',
      'Measure from your aiming spot to the middle of the group.',
      'Write that down: it is how far below the gold to aim.',
      'Repeat at 15 and 18 m.',
    ],
    success:
      'Your first arrow at each distance lands at the height of the gold.',
    safety: 'Arrows hit high at short range. Check the backstop first.',
  },
  twelveArrowZero: {
    title: 'Twelve-arrow zero',
    purpose: 'Set your sight on enough arrows to be sure.',
    equipment: 'A fresh face at your usual distance.',
    steps: [
      'Plot twelve arrows without touching your sight.',
      'Read the direction of the group’s centre from the plot.',
      'Make one correction to your sight, or to your crawl or aiming point.',
      'Plot twelve more, and note how far the correction moved them.',
    ],
    success: 'The centre of the second dozen is inside the ten ring.',
  },
  floatWatching: {
    title: 'Let it float',
    purpose: 'Accept the movement of your aim instead of fighting it.',
    equipment: 'A target at 18 m.',
    steps: [
      'Aim for six seconds, looking at the gold and letting the pin or point drift.',
      'Let down. Do this four times.',
      'Notice that it keeps coming back to the middle.',
      'Shoot twelve arrows, expanding steadily through the same drift.',
    ],
    success: 'Your shot keeps moving when your aim leaves the centre.',
  },
  crawlLadder: {
    title: 'Crawl ladder',
    purpose: 'Match each distance to an exact place on your tab.',
    equipment: 'A marked tab, a notebook, and bosses from 10 to 30 m.',
    steps: [
      'At 10 m, set your crawl with your thumbnail and shoot three.',
      'Crawl further down if they are high, or less if they are low, and shoot three more.',
      'Write down the mark.',
      'Repeat at 15, 20 and 30 m.',
    ],
    success: 'Each noted crawl puts the group at the height of the gold.',
    safety: 'Lengthen a crawl in small steps: a deep one strains the limbs.',
  },
  aimOffClock: {
    title: 'Around the clock',
    purpose: 'Aim off with as much conviction as you aim at the middle.',
    equipment: 'A target at your event distance, on a calm day.',
    steps: [
      'Shoot six aiming at the edge of the gold at three o’clock.',
      'Do the same at nine, twelve and six o’clock.',
      'Keep your eye on the chosen spot, not on the centre.',
      'If all four groups miss their spot the same way, correct your zero.',
    ],
    success: 'Each group centres on its spot and is no larger than usual.',
  },
  walkBack: {
    title: 'Walk-back line',
    purpose: 'Tell a sight error from a set-up error.',
    equipment: 'A plumb line of tape on a boss, and room from 10 to 40 m.',
    steps: [
      'Centre your group on the tape at 10 m with six arrows.',
      'Shoot six each at 20, 30 and 40 m, changing only your elevation.',
      'Measure each group’s distance from the tape.',
      'If it grows with distance, check cant and centre shot before you move the sight.',
    ],
    success: 'All four groups straddle the tape.',
    safety:
      'Change distance only when the range is yours or the whole line moves.',
  },
};
