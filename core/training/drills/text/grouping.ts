export const grouping = {
  paperPlate: {
    title: 'Paper plate',
    purpose: 'Make every arrow a decent one before you chase tens.',
    equipment: 'A paper plate pinned to a boss at 10 m.',
    steps: [
      'Shoot three arrows at the plate with the same routine.',
      'Count the hits.',
      'After two perfect ends, trim a finger’s width from its edge.',
      'Shoot six ends, and keep the plate for next time.',
    ],
    success: 'Fifteen of 18 arrows hit, and the plate gets smaller each week.',
  },
  stringMeasure: {
    title: 'String around the group',
    purpose: 'Judge yourself by the size of the group, wherever it lands.',
    equipment: 'A metre of string and a target at 10 m.',
    steps: [
      'Shoot six arrows with one aim.',
      'Wrap the string around them and note the length.',
      'If the group is tall, attend to your anchor. If it is wide, attend to your bow hand.',
      'Shoot two more ends and measure each.',
    ],
    success: 'The last end needs less string than the first.',
    safety:
      'Approach the arrows from the side, with the nocks clear of your face.',
  },
  horizontalTape: {
    title: 'Flat line',
    purpose: 'Work on height alone.',
    equipment: 'A strip of 5 cm tape across a boss at 18 m.',
    steps: [
      'Shoot six arrows along the tape, ignoring left and right.',
      'Attend to the same anchor and the same draw length.',
      'Count the arrows that touch the tape.',
      'Shoot four ends, and use narrower tape once five in six hit.',
    ],
    success:
      'More arrows touch the tape in the last two ends than in the first two.',
  },
  verticalTape: {
    title: 'Upright line',
    purpose: 'Work on left and right alone.',
    equipment: 'A strip of 5 cm tape down a boss at 18 m.',
    steps: [
      'Shoot six arrows up and down the tape, ignoring height.',
      'Attend to a soft bow hand and your string or peep alignment.',
      'Count the arrows that touch the tape.',
      'Shoot four ends, and use narrower tape once five in six hit.',
    ],
    success:
      'More arrows touch the tape in the last two ends than in the first two.',
  },
  letDownRule: {
    title: 'Paid to let down',
    purpose: 'Stop shooting the arrows that you already know are wrong.',
    equipment: 'A notebook and your usual target.',
    steps: [
      'Name two warning signs, such as a long hold or a stray thought.',
      'Give yourself a point for each let-down on a warning.',
      'Take off three for each arrow that you shoot despite one.',
      'Shoot four ends of six.',
    ],
    success: 'You finish on zero or better.',
  },
  numberedArrows: {
    title: 'Archer or arrow?',
    purpose: 'Find out whether your flyers are always the same shaft.',
    equipment:
      'Six numbered arrows, a notebook and a target at your event distance.',
    steps: [
      'Shoot six ends, changing the order of the arrows.',
      'Note the number and direction of each one outside the group.',
      'Inspect the nock, vanes and straightness of any that repeats.',
      'Set it aside, or turn its nock and test it again.',
    ],
    success:
      'No arrow in your match set leaves the group the same way three times.',
    safety: 'Never shoot a shaft that is cracked or creaks when flexed.',
  },
  callTheShot: {
    title: 'Call the shot',
    purpose: 'Link what you felt to where the arrow went.',
    equipment: 'A scope and a target at your event distance.',
    steps: [
      'Shoot, then call a ring and a clock direction before you look.',
      'Check through the scope.',
      'For each arrow outside your group, name what you felt.',
      'After five ends, take the commonest cause as your cue.',
    ],
    success: 'You call the direction of four in five wide arrows.',
  },
  oneAxisScoring: {
    title: 'One-way scoring',
    purpose: 'Put a number on your height and on your line, separately.',
    equipment: 'A fresh face at your event distance.',
    steps: [
      'Shoot three ends, scoring each arrow by its height only, as if it were in line.',
      'Shoot three more, scoring only left and right.',
      'Use one cue for draw length in the first half, and one for alignment in the second.',
      'Compare the two totals.',
    ],
    success: 'The weaker total comes within three points of the stronger.',
  },
};
