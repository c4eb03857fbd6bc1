export const bowArm = {
  gripLine: {
    title: 'Hand on the grip',
    purpose: 'Push the bow from one spot, so that it does not twist.',
    equipment: 'A washable pen and a target at 10 m.',
    steps: [
      'Draw a dot on the pad at the base of your thumb.',
      'Set the dot on the middle of the grip, knuckles angled at about 45°.',
      'Take up a little string tension and let your fingers go soft.',
      'Shoot four ends of three without shifting your hand after that.',
    ],
    success: 'Your fingers stay loose, and the bow does not turn sideways.',
    safety:
      'Wear a sling, or rest your fingertips on the riser so that it cannot fall.',
  },
  elbowTurn: {
    title: 'Door-frame elbow',
    purpose:
      'Turn your elbow clear of the string without raising your shoulder.',
    equipment: 'A door frame.',
    steps: [
      'Rest your bow hand on the frame at shoulder height.',
      'Keeping the hand still, turn your elbow until its crease is upright.',
      'Bend the arm: your hand should swing to your chest, not your face.',
      'Repeat fifteen times.',
    ],
    success:
      'You can set the elbow without looking, and the string misses your arm.',
    safety: 'Keep wearing an arm guard when you shoot.',
  },
  slingShots: {
    title: 'Trust the sling',
    purpose: 'Stop grabbing the bow as the arrow leaves.',
    equipment: 'A finger or wrist sling, and a bare boss at 5 m.',
    steps: [
      'Over something soft, let the undrawn bow drop into the sling five times.',
      'Shoot six arrows, attending only to your loose fingers.',
      'Let the sling catch the bow each time.',
      'Shoot twelve at a face with the same hand.',
    ],
    success: 'The bow jumps straight forward before your fingers move.',
    safety:
      'Check the sling for wear, and keep your face clear of the top limb.',
  },
  lowShoulder: {
    title: 'Long arm, low shoulder',
    purpose: 'Carry the bow’s load through bone instead of a shrug.',
    equipment: 'A target at 18 m.',
    steps: [
      'Reach your bow hand toward the target before you lift.',
      'Raise the arm while the top of the shoulder stays quiet.',
      'Keep reaching as you draw, and let down if the shoulder climbs.',
      'Shoot three ends of six.',
    ],
    success: 'The sight settles sooner, and your neck stays relaxed.',
    safety: 'Do not force the shoulder down. Stop if it pinches.',
  },
  gripPressure: {
    title: 'Pressure-point test',
    purpose: 'Find the hand position that forgives the most.',
    equipment: 'Tape for the grip, three faces and a boss at 30 m.',
    steps: [
      'Mark your usual hand position on the tape and shoot six.',
      'Move the pressure 2 mm to one side and shoot six at a new face.',
      'Do the same on the other side.',
      'Shoot twelve from the position with the narrowest group.',
    ],
    success: 'One position gives the narrowest group on two different days.',
  },
  bubbleLevel: {
    title: 'Level without steering',
    purpose: 'Arrive level, instead of twisting the bow level at full draw.',
    equipment: 'A scope with a level, and a target at 30 m.',
    steps: [
      'Draw and anchor without looking at the bubble, then check it.',
      'Note which way it sits over six shots.',
      'Set the bow’s tilt before you draw, and let down if it needs forcing.',
      'Shoot twelve more. If it always leans one way, adjust the side rod.',
    ],
    success:
      'The bubble is between the lines at first glance on ten of twelve shots.',
  },
};
