export const programme = {
  title: 'Target panic',
  summary: 'Five stages to stop rushing or freezing',
  stageNumber: 'Stage {{number}} of {{total}}',
  streak: '{{number}} of {{total}} controlled sessions in a row',
  testHeading: 'You were in control if',
  logPrompt: 'How was your session?',
  logControlled: 'In control',
  logSetback: 'I struggled',
  logged: 'Session logged',
  stagesHeading: 'Stages',
  rules:
    'Target panic is a learned reflex that makes you release early or freeze. Three controlled sessions in a row move you on. Two hard ones in a row take you back a stage, which is part of the method. Allow several weeks, and involve a coach if you can.',
  statuses: { done: 'Done', current: 'You are here', upcoming: 'To come' },
  complete:
    'You have finished the programme. Keep a few let-downs in every warm-up, and start again if the urge comes back.',
  restart: 'Start again',
  restartTitle: 'Start the programme again?',
  restartMessage: 'Your logged sessions will be deleted.',
  bowTips: {
    recurve:
      'The click is permission, not an order. Now and then, hear it, count two and let down.',
    compound:
      'Keep off the trigger until you have settled, and always draw with an arrow nocked.',
    barebow:
      'Finish on a feeling in your back, not on the sight picture. A lighter bow helps.',
  },
  stages: {
    blankBale: {
      name: 'Shoot without aiming',
      task: 'Stand 3 m from a bare boss (a target with no face) and shoot 20 to 30 arrows. Settle at anchor for a slow count of three, and attend only to how the shot feels.',
      test: 'Nine shots in ten went when you chose, with no flinch or stall.',
    },
    aimOnly: {
      name: 'Aim without shooting',
      task: 'Put a large face at 5 m. Draw, rest on the gold for five seconds, and let down: ease the string forward without shooting. Do this 15 times, with a rest between draws.',
      test: 'You reached the gold and came down calmly every time.',
    },
    closeFace: {
      name: 'Choose at full draw',
      task: 'At 5 m on the large face, settle on the gold and only then decide whether to shoot. Let down about half of 24 draws. A partner can call it for you.',
      test: 'You could have let down on every arrow that you shot.',
    },
    stepBack: {
      name: 'Add distance',
      task: 'Start at 8 m. Move back a few metres after each six calm shots in a row, and forward again after a rushed or stuck one. Shoot about 30, and keep no score.',
      test: 'You finished with six calm shots at 18 m or further.',
    },
    scoring: {
      name: 'Bring back the score',
      task: 'Score 30 arrows at your usual distance, and tick each shot that you controlled. Add the timer in the second session, and a spectator in the third.',
      test: 'You ticked 27 of the 30, whatever they scored.',
    },
  },
};
