export const stance = {
  tapedFeet: {
    title: 'Taped feet',
    purpose: 'Stand the same way for every arrow.',
    equipment: 'Masking tape or two foot markers, and a target at 10 m.',
    steps: [
      'Stand astride the line with your feet shoulder-width apart.',
      'Lay an arrow across your toes to check that they line up with the target.',
      'Mark both feet.',
      'Shoot four ends of three, stepping off and back after each arrow.',
    ],
    success: 'Your feet land on the marks before you look down.',
    safety: 'Place and lift markers only while nobody is shooting.',
  },
  wallPosture: {
    title: 'The wall T',
    purpose: 'Learn how upright feels, so that you notice a lean.',
    equipment: 'A wall and a stretch band.',
    steps: [
      'Stand with your hips and upper back against the wall.',
      'Lower your ribs and raise both arms into a T.',
      'Turn your head to an imaginary target and take three breaths.',
      'Step away and draw the band in the same posture. Repeat five times.',
    ],
    success: 'Your head stays over your hips all through the draw.',
  },
  naturalAim: {
    title: 'Natural point of aim',
    purpose: 'Point your body at the target, so that your arm need not steer.',
    equipment: 'A large boss at 5 m with a vertical line on it.',
    steps: [
      'Draw and aim at the line.',
      'Close your eyes for three seconds, open them, and let down.',
      'If you drifted, turn your whole stance a little the other way.',
      'Repeat until you stay on the line, then shoot three ends of six.',
    ],
    success: 'You open your eyes on the line three times running.',
    safety: 'Never release with your eyes closed in this drill.',
  },
  weightShift: {
    title: 'Find your balance',
    purpose: 'Stop swaying between heels and toes during the shot.',
    equipment: 'A target at 18 m and flat shoes.',
    steps: [
      'Before each arrow, rock gently from heels to toes.',
      'Settle with a little more weight on the balls of your feet.',
      'Keep that pressure until the arrow lands.',
      'Shoot three ends of six and count the shots where it moved.',
    ],
    success: 'The pressure under your feet stays put for five arrows in six.',
  },
  narrowBase: {
    title: 'Feet together',
    purpose: 'Expose small balance faults that a wide stance hides.',
    equipment: 'A large boss at 10 m, on level ground.',
    steps: [
      'Shoot six arrows with your feet touching.',
      'Note which way you tip after each release.',
      'Brace your trunk and shoot twelve more without tipping.',
      'Return to your stance for six, keeping the same firmness.',
    ],
    success:
      'The group with your feet together is nearly as small as your usual one.',
    safety: 'Let down as soon as you lose your balance.',
  },
  slopeShots: {
    title: 'Uneven ground',
    purpose: 'Keep your upper body square when your feet are not level.',
    equipment: 'A firm, low step and a target at 18 m.',
    steps: [
      'Shoot six arrows with your front foot on the step.',
      'Shoot six with your back foot on it.',
      'Each time, bend the higher knee and level your hips before you draw.',
      'Alternate for twelve more, and compare the two groups.',
    ],
    success: 'Both groups share a centre.',
    safety: 'Use a step that cannot slide or tip.',
  },
};
