export const recovery = {
  easyDozen: {
    title: 'Easy dozen',
    purpose: 'Keep the feel of the shot while your body catches up.',
    equipment: 'A bare boss at 5 m, and a lighter bow if you have one.',
    steps: [
      'Shoot three relaxed arrows.',
      'Rest for two minutes.',
      'Do this four times, with no score.',
      'Stop at twelve, even if it is going well.',
    ],
    success: 'You finish fresher than you started.',
    safety:
      'If soreness lasts for days or disturbs your sleep, rest and have it checked.',
  },
  coolDown: {
    title: 'Cool-down',
    purpose: 'Ease the muscles that shooting tightens.',
    equipment: 'A door frame or a post.',
    steps: [
      'Walk for a minute, shaking out your arms.',
      'Hold each arm across your chest for thirty seconds.',
      'With a forearm on the frame, turn away gently for thirty seconds a side.',
      'Ease each wrist back, then forward, for fifteen seconds.',
    ],
    success: 'Both shoulders feel equally loose.',
    safety: 'Stretch to mild tension, never to pain.',
  },
  shoulderCare: {
    title: 'Shoulder care',
    purpose: 'Balance the one-sided load of a heavy week.',
    equipment: 'A mat and a light stretch band.',
    steps: [
      'Lie face down and lift your arms in a Y, a T and a W, eight times each.',
      'Stand and slide your forearms up a wall ten times.',
      'Make ten band draws on your other side.',
      'Repeat once, slowly.',
    ],
    success: 'Your shoulders move freely the next morning.',
    safety:
      'Sharp pain, tingling or weakness needs a clinician, not more exercise.',
  },
  effortCheck: {
    title: 'Effort check',
    purpose: 'Let how you feel set the day’s load.',
    equipment: 'A notebook and a target at 18 m.',
    steps: [
      'Shoot six arrows and rate the effort of drawing from 1 to 10.',
      'Rest for two minutes, and repeat for up to four ends.',
      'Stop for the day if the rating climbs by two.',
      'Compare your first rating with last week’s.',
    ],
    success: 'Your first end feels no harder from one week to the next.',
    safety: 'Do not shoot through pain.',
  },
};
