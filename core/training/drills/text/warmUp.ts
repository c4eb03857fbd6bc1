export const warmUp = {
  jointCircles: {
    title: 'Head-to-toe warm-up',
    purpose: 'Get warm and loose before the first arrow.',
    equipment: 'Room to swing your arms.',
    steps: [
      'Walk briskly for two minutes.',
      'Roll your shoulders ten times each way, then circle your arms, small to large.',
      'With your hips still, turn your chest left and right ten times.',
      'Circle your wrists, then open and close your hands ten times.',
    ],
    success: 'You feel warm, and your arms rise overhead without stiffness.',
    safety: 'Stand well behind the shooting line, clear of people and bows.',
  },
  bandDraws: {
    title: 'Stretch-band shots',
    purpose: 'Rehearse the whole shot before the bow adds its weight.',
    equipment: 'A light stretch band.',
    steps: [
      'Swing your arms for a minute, then take your stance.',
      'Draw the band slowly to your anchor and hold for two seconds.',
      'Ease it forward again. Do ten of these.',
      'Do five on the other side, then five more at your normal rhythm.',
    ],
    success: 'Your hand arrives at the same anchor without searching for it.',
    safety: 'Check the band for nicks, and keep it below eye level.',
  },
  shoulderActivation: {
    title: 'Shoulder wake-up',
    purpose: 'Prepare the muscles that hold your shoulder blades in place.',
    equipment: 'A light stretch band.',
    steps: [
      'March or jog on the spot for two minutes.',
      'Hold the band at chest height and pull it apart twelve times.',
      'With your elbows at your sides, turn your forearms outward twelve times.',
      'Repeat both, then draw the band to anchor five times.',
    ],
    success:
      'You feel the work between your shoulder blades, not in your neck.',
  },
  closeRangeStart: {
    title: 'Nine to start',
    purpose: 'Find your timing before there is a target to judge it.',
    equipment: 'A stretch band and a bare boss at 5 m.',
    steps: [
      'Circle your arms and make ten band draws.',
      'Shoot three arrows thinking only of your posture.',
      'Shoot three thinking only of your back.',
      'Shoot three with your full routine.',
    ],
    success: 'The ninth arrow feels like one from the middle of a good round.',
  },
  eventWarmUp: {
    title: 'Event-day warm-up',
    purpose: 'Make one warm-up so familiar that it settles you anywhere.',
    equipment:
      'A stretch band, a bare boss and a target at your event distance.',
    steps: [
      'Spend three minutes raising your pulse and three on band work.',
      'Picture two perfect shots.',
      'Shoot six arrows at the bare boss.',
      'Shoot six at distance on the clock. Keep the same order every time.',
    ],
    success: 'Your first scoring end is within two points of your average end.',
  },
  noPracticeField: {
    title: 'Ready without arrows',
    purpose: 'Be ready to score after a delay, or with no practice range.',
    equipment: 'A strong stretch band.',
    steps: [
      'Move briskly for three minutes.',
      'Make eight band draws, holding each for five seconds.',
      'Shoot an imaginary end with the band, at match rhythm.',
      'Keep a layer on, and repeat three draws every few minutes.',
    ],
    success: 'Your first real arrow takes no longer than usual.',
  },
};
