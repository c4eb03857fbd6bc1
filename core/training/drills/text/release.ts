export const release = {
  blankBale: {
    title: 'Blank bale',
    purpose: 'Feel a clean release with nothing to aim at.',
    equipment: 'A bare boss at 3 m, at shoulder height.',
    steps: [
      'Draw and anchor, looking softly at the middle of the boss.',
      'Keep your elbow moving back.',
      'Let the shot go while that movement continues.',
      'Shoot six ends of three, and ignore where they land.',
    ],
    success: 'Your hand moves back by itself after each shot.',
    safety:
      'Spread your arrows over the boss so that they do not hit each other.',
  },
  bagDrop: {
    title: 'Drop the bag',
    purpose: 'Learn that a release is relaxing, not opening, your fingers.',
    equipment: 'A bag with a thin handle, holding about 2 kg.',
    steps: [
      'Hang the bag from your three string fingers, just above a cushion.',
      'Keep your wrist and the back of your hand long.',
      'Relax until the handle pushes your fingers aside.',
      'Repeat fifteen times.',
    ],
    success: 'Your fingers are still softly curled after the bag has gone.',
    safety: 'Keep your feet out from under the bag.',
  },
  cordLoop: {
    title: 'Cord-loop release',
    purpose: 'Learn your release aid without the weight of the bow.',
    equipment: 'Your release aid, and a cord loop tied to your draw length.',
    steps: [
      'Put the loop over your bow hand and clip on.',
      'Anchor, and wrap your finger or thumb around the trigger.',
      'Keep it still and pull your elbow back until the release fires.',
      'Repeat twenty times.',
    ],
    success:
      'The loop jumps straight forward, and you cannot predict the moment.',
    safety: 'Point the loop away from people.',
  },
  elbowLead: {
    title: 'Lead with the elbow',
    purpose: 'Stop your hand from plucking outward or creeping forward.',
    equipment: 'A partner, a bare boss at 5 m and a target at 18 m.',
    steps: [
      'Have your partner hold a palm just behind your drawing elbow at anchor.',
      'Move the elbow around toward it until the shot goes.',
      'Shoot twelve this way.',
      'Shoot twelve at the target, imagining the palm.',
    ],
    success:
      'Your elbow moves back first on every shot, and your hand stays close to your neck.',
    safety: 'Your partner keeps their face clear of your elbow.',
  },
  hookCheck: {
    title: 'Same hook every time',
    purpose:
      'Remove the stray arrows that come from a shifting finger hold, and stop the arrow falling off the rest.',
    equipment: 'A tab and a target at 18 m.',
    steps: [
      'Look at your fingers as you set the string near the first joints.',
      'Leave a small gap between your fingers and the arrow: pinching it lifts it off the rest.',
      'Flatten the back of your hand and relax your thumb.',
      'Notice how the load is shared, and keep it so as you draw.',
      'Shoot three ends of six. Start again if the string slides.',
    ],
    success: 'Every release sounds alike, and your tab shows one line of wear.',
  },
  surpriseRelease: {
    title: 'Rest on the trigger',
    purpose: 'Replace a punch with steady pressure.',
    equipment: 'Your release aid and a large face at 5 m.',
    steps: [
      'Draw, aim and rest on the trigger for five seconds without firing.',
      'Come off the trigger and let down.',
      'On the next draw, rest on it and build back tension until it fires.',
      'Let down once for every three shots, for 18 arrows.',
    ],
    success: 'You can touch the trigger on the gold with no urge to hit it.',
    safety: 'Stay off the trigger while you draw and while you let down.',
  },
  timingWindow: {
    title: 'Timing window',
    purpose: 'Shoot only the arrows that go in your best rhythm.',
    equipment:
      'A partner with a stopwatch, and a target at your event distance.',
    steps: [
      'Have twelve shots timed from anchor to release.',
      'Take the average time of the best six.',
      'Shoot 24 more, with your partner calling “down” one second past that time.',
      'Let down on every call.',
    ],
    success: 'Twenty of the 24 go on the first draw.',
  },
  slowMotion: {
    title: 'Release in slow motion',
    purpose: 'Catch a collapse that is too quick to feel.',
    equipment:
      'A phone with slow-motion video, a tripod and your usual target.',
    steps: [
      'Film six shots, framing your drawing hand and elbow.',
      'Step through the frames around each release.',
      'Look for any move forward or away from your neck, and choose one cue against it.',
      'Shoot six with the cue, then film six more.',
    ],
    success: 'The first movement of your elbow is backward in all six clips.',
    safety: 'Keep the tripod behind the shooting line.',
  },
  wallPressure: {
    title: 'Even on the wall',
    purpose: 'Hold the same pressure against the stops on every shot.',
    equipment: 'Three faces on a boss at 30 m.',
    steps: [
      'Shoot six arrows resting lightly on the stops.',
      'Shoot six with medium pressure and six with firm, each at its own face.',
      'Compare the height of the groups and how the sight moved.',
      'Shoot twelve with the steadiest pressure.',
    ],
    success: 'The last twelve make a group no taller than it is wide.',
    safety: 'Never relax so far that the cams pull the string forward.',
  },
};
