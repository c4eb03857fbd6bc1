export const mental = {
  cueWord: {
    title: 'One word',
    purpose: 'Give your mind one simple job during the shot.',
    equipment: 'A target at 10 m.',
    steps: [
      'Choose a word for how a good shot feels, such as “smooth”.',
      'Say it slowly to yourself from anchor to finish.',
      'If another thought cuts in, let down and start again.',
      'Shoot four ends of three.',
    ],
    success: 'The word was your only thought on nine of twelve arrows.',
  },
  oneBreath: {
    title: 'One breath first',
    purpose: 'Begin every shot from the same calm.',
    equipment: 'Your usual target.',
    steps: [
      'Nock an arrow and set your hands.',
      'Breathe in through your nose, then out for twice as long.',
      'Let your jaw and shoulders drop, and only then raise the bow.',
      'Shoot four ends of three.',
    ],
    success:
      'You take the breath without reminding yourself, even after a poor arrow.',
  },
  imaginedEnd: {
    title: 'An end in your head',
    purpose: 'Rehearse good shots without tiring yourself.',
    equipment: 'A quiet place.',
    steps: [
      'Close your eyes and picture the range where you will next score.',
      'Go through one shot at its real speed, feeling each step.',
      'Hear the arrow land in the gold.',
      'Shoot six like this. If one goes wrong, start it again.',
    ],
    success: 'An imagined shot takes about as long as a real one.',
  },
  resetRoutine: {
    title: 'Next arrow',
    purpose: 'Keep one poor arrow from becoming two.',
    equipment: 'Your usual target.',
    steps: [
      'Choose a reset: name the fault in a word, breathe out, and touch your quiver.',
      'Start each end with an arrow aimed at the blue, and count it.',
      'Do your reset, then shoot the other five properly.',
      'Shoot three ends.',
    ],
    success: 'The arrow after the reset scores as well as your average.',
  },
  goldStreak: {
    title: 'The streak',
    purpose: 'Feel the pressure of an arrow that matters.',
    equipment: 'Your usual target.',
    steps: [
      'Choose a ring that you hit about two times in three.',
      'Try for five in a row inside it.',
      'Say the count aloud before each shot, and go back to zero on a miss.',
      'Stop after 24 arrows and note your best run.',
    ],
    success: 'Your fifth arrow takes no longer than your first.',
  },
  distractionEnds: {
    title: 'Noise on the line',
    purpose: 'Come back to your routine whatever is going on.',
    equipment: 'A speaker or a talkative partner, and your usual target.',
    steps: [
      'Score two ends in quiet.',
      'Score two with commentary, crowd noise or chatter.',
      'Whenever you notice that you are listening, return to your cue or let down.',
      'Compare the scores and your timing.',
    ],
    success: 'The noisy ends are within two points of the quiet ones.',
    safety:
      'You must still hear range commands. Nobody touches or startles an archer.',
  },
  raisedPulse: {
    title: 'Racing heart',
    purpose: 'Learn that you can shoot well with a pounding pulse.',
    equipment: 'Space behind the line, the shot timer and your usual target.',
    steps: [
      'Put down your bow and do thirty seconds of fast step-ups.',
      'Walk to the line and take two long breaths out.',
      'Shoot three arrows in 60 seconds.',
      'Recover fully. Do this five times.',
    ],
    success: 'Your aim moves more, but your timing stays the same.',
    safety:
      'Never run with arrows. Leave this out if you have been told to avoid hard exercise.',
  },
  baleToTarget: {
    title: 'Bridge to the target',
    purpose: 'Carry a calm blank-bale shot back to a real face.',
    equipment: 'A bare boss, a large face, and room from 5 to 18 m.',
    steps: [
      'Shoot six calm arrows at the bare boss at 5 m.',
      'Put up the face and shoot six more.',
      'Move to 10, 14 and 18 m, but only after six shots in a row without a flinch or freeze.',
      'After any rushed shot, go back one stage. Stop at 30 arrows.',
    ],
    success: 'You get further than last time with the same unhurried shot.',
    safety:
      'Change distance only when the range is yours or the whole line moves.',
  },
};
