export const followThrough = {
  holdUntilImpact: {
    title: 'Hold for two',
    purpose: 'Keep your bow arm up until the arrow is well away.',
    equipment: 'A target at 10 m.',
    steps: [
      'Shoot, and stay as you are.',
      'When you hear the arrow land, count to two.',
      'Check that your bow hand still points at the target, then lower it.',
      'Shoot five ends of three.',
    ],
    success:
      'Your arm is still up at “two” on every arrow, and low arrows get rarer.',
  },
  finishPosition: {
    title: 'Know your finish',
    purpose: 'Give every shot the same place to end.',
    equipment: 'A stretch band and a bare boss at 5 m.',
    steps: [
      'Without a bow, pose your finish: arm out, drawing hand behind your jaw.',
      'Move from anchor to that pose ten times with the band.',
      'Shoot nine arrows, thinking only of arriving there.',
      'After each, notice where your hand stopped.',
    ],
    success: 'Your hand ends in the same spot without being placed there.',
  },
  eyesOnGold: {
    title: 'No peeking',
    purpose: 'Stop moving your head and bow to watch the arrow.',
    equipment: 'A target at 18 m or more.',
    steps: [
      'Pick a tiny spot in the gold before you draw.',
      'Keep looking at it until you hear the arrow land.',
      'Look for your arrows only after the end.',
      'Shoot four ends of six, and count the peeks.',
    ],
    success: 'You get through two ends in a row without a peek.',
  },
  lastingTension: {
    title: 'Past the release',
    purpose: 'Keep your back working after the string has gone.',
    equipment: 'A bare boss at 5 m and a target at 18 m.',
    steps: [
      'At anchor, find the effort beside your drawing shoulder blade.',
      'Keep it through the release and for one second after.',
      'Shoot nine arrows at the bare boss.',
      'Shoot nine at the target with the same ending.',
    ],
    success: 'Your chest stays open after the shot instead of folding.',
  },
  gradedFinish: {
    title: 'Grade the finish',
    purpose: 'Use your follow-through as an honest record of each shot.',
    equipment: 'A notebook and a target at your event distance.',
    steps: [
      'After each shot, give a mark each for a still head, a forward bow and lasting tension.',
      'Write down the marks before you look at the arrow.',
      'Shoot five ends of six.',
      'Take the mark that you missed most as your next cue.',
    ],
    success: 'At least 24 of the 30 shots earn all three marks.',
  },
  bowHandLine: {
    title: 'Bow hand on the line',
    purpose: 'Remove a drop that starts before the arrow has cleared the bow.',
    equipment: 'A phone on a tripod, with a level edge in the background.',
    steps: [
      'Frame your bow hand against the edge and film six shots.',
      'Check its height at release and half a second later.',
      'Shoot twelve, pressing toward the gold until the arrow lands.',
      'Film six more and compare.',
    ],
    success: 'Your hand moves toward the target before it moves down.',
    safety: 'Keep the tripod behind the shooting line.',
  },
};
