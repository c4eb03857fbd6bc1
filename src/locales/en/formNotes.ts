export const formNotes = {
  units: { degrees: '{{value}}°', shoulderWidths: '{{value}}%' },
  reference: {
    between: 'Reference: {{min}} to {{max}}',
    atLeast: 'Reference: {{min}} or more',
    atMost: 'Reference: up to {{max}}',
  },
  notVisible: {
    title: 'Not visible',
    noHoldTitle: 'No pause at full draw',
    causes: {
      hiddenFromCamera:
        'The camera could not see this clearly from where it stood.',
      feetHidden: 'A stance score needs your feet, and they were not in view.',
      noHold:
        'The clip shows less than half a second at anchor, so there is nothing to score. Letting go that soon changes your draw length from shot to shot.',
      clipEndsEarly: 'The clip ends too soon after the release.',
    },
    advice: {
      stance:
        'Stand the phone level, about 3\u00a0m (10\u00a0ft) away and facing your chest, with your head and feet in the picture.',
      anchor:
        'Film facing your chest, at shoulder height, with your face and draw hand in clear view.',
      bowArm:
        'Film facing your chest, square to the arrow, with your whole bow arm in the picture.',
      release:
        'Film facing your chest, and leave room in the picture behind your draw elbow.',
      followThrough:
        'Film facing your chest, with room around your bow hand, and keep the camera on you after the shot.',
      noHold:
        'Draw, anchor, count to two and let down. Then shoot with the same count.',
      clipEndsEarly: 'Keep filming for two seconds after the arrow has gone.',
    },
  },
  partlyVisible: {
    title: 'Partly visible',
    finding:
      'This score leaves out what the camera could not see: {{measures}}.',
  },
  measures: {
    trunkLean: {
      title: 'Upright body',
      finding: 'At full draw you leaned {{value}} away from the target.',
      negativeFinding: 'At full draw you leaned {{value}} towards the target.',
      reason:
        'A lean changes your draw length and loads one leg, so it is hard to repeat.',
      advice:
        'Keep your weight even on both feet and your head over your belt buckle as you draw.',
      lowAdvice:
        'Stand tall and bring the string to you, without reaching for the target.',
      goodAdvice:
        'Film your last end too: a lean tends to appear when you tire.',
    },
    trunkTilt: {
      title: 'Balanced posture',
      finding:
        'Seen from this angle, your body was {{value}} off upright at full draw.',
      reason:
        'Weight on your heels or toes makes you sway, and spreads arrows left and right.',
      advice:
        'Stand with your weight just ahead of your arches, ribs down and shoulders over your hips.',
      goodAdvice:
        'Film facing your chest as well, to check for a lean away from the target.',
    },
    stanceWidth: {
      title: 'Foot spacing',
      finding: 'Your ankles were {{value}} of your shoulder width apart.',
      reason:
        'Feet about shoulder width apart give a steady base without straining your hips.',
      advice:
        'Bring your feet in under your shoulders, and mark the spot with tape.',
      lowAdvice:
        'Step out until your feet are under your shoulders, and mark the spot with tape.',
      goodAdvice: 'Mark your foot positions so that every end starts the same.',
    },
    bodySway: {
      title: 'Steady body',
      finding: 'Your upper body swayed {{value}} while you aimed.',
      reason: 'When your body moves, your bow arm has to chase the gold.',
      advice:
        'Set your weight over the middle of your feet and brace your stomach before you raise the bow.',
      goodAdvice:
        'Test your balance with a few close shots at a blank boss, eyes closed.',
    },
    anchorDistance: {
      title: 'Hand to face',
      finding:
        'Your draw wrist was {{value}} of your shoulder width from your nose.',
      reason:
        'Your anchor is your rear sight. Only firm contact with your face puts it in the same spot each time.',
      advice:
        'With a light band, draw until your hand presses on the same point of your jaw or cheek, ten times over.',
      goodAdvice:
        'Name the points where hand and string touch your face, and feel for them on each shot.',
    },
    anchorDrift: {
      title: 'Settled anchor',
      finding:
        'While you aimed, your draw hand moved {{value}} of your shoulder width against your face.',
      reason:
        'A hand that slides moves the back of the arrow and spreads the group.',
      advice:
        'Reach your anchor, feel the contact, and only then start to aim.',
      goodAdvice:
        'Hold at anchor for five seconds, then let down, to keep this under pressure.',
    },
    drawElbowHeight: {
      title: 'Draw elbow height',
      finding:
        'Your draw elbow was {{value}} above the line through your wrists.',
      negativeFinding:
        'Your draw elbow was {{value}} below the line through your wrists.',
      reason:
        'With the forearm in line with the arrow, your back holds the weight instead of your arm.',
      advice:
        'Let your draw shoulder settle down, and move the elbow around behind you rather than up.',
      lowAdvice:
        'Start the draw with your elbow at nose height, and keep it there as you anchor.',
      goodAdvice: 'Check the same line in a mirror with a stretch band.',
    },
    bowElbowAngle: {
      title: 'Bow elbow',
      finding: 'Your bow elbow was at {{value}} at full draw.',
      reason:
        'A straight arm carries the load on bone. A bent one tires and changes your draw length.',
      advice:
        'Reach towards the target and turn the crease of your elbow upright before you draw.',
      goodAdvice: 'Keep reaching towards the target until the arrow lands.',
    },
    shoulderTilt: {
      title: 'Level shoulders',
      finding: 'Your shoulder line rose {{value}} towards the bow.',
      negativeFinding: 'Your shoulder line fell {{value}} towards the bow.',
      reason: 'A raised shoulder is held by small muscles that tire and shake.',
      advice:
        'Raise the bow from your arm alone, and keep that shoulder down, away from your ear.',
      lowAdvice: 'Let your draw shoulder sink as you come to anchor.',
      goodAdvice:
        'For long distances, tilt from the waist so that this line stays.',
    },
    bowHandDrift: {
      title: 'Steady bow hand',
      finding:
        'While you aimed, your bow hand moved {{value}} of your shoulder width.',
      reason:
        'A bow that is still travelling at release carries the arrow with it.',
      advice:
        'Finish the draw with your aim already near the gold, and let it float there.',
      goodAdvice:
        'Build on it with ten-second aiming holds, letting down after each.',
    },
    drawHandTravel: {
      title: 'Draw hand path',
      finding:
        'In the 0.2 s after release, your draw hand moved back {{value}} of your shoulder width.',
      negativeFinding:
        'In the 0.2 s after release, your draw hand moved forward {{value}} of your shoulder width.',
      reason:
        'A hand that travels back by itself shows that your back was still pulling.',
      advice:
        'At a blank boss, keep your elbow moving through the shot and let your hand slide back along your neck.',
      goodAdvice: 'Finish with your hand at the same spot every time.',
    },
    drawElbowTravel: {
      title: 'Draw elbow path',
      finding:
        'In the 0.2 s after release, your draw elbow travelled {{value}} of your shoulder width.',
      reason:
        'An elbow that carries on around shows that your back was still pulling.',
      advice:
        'With a stretch band, keep squeezing your shoulder blade towards your spine as you let go.',
      goodAdvice:
        'Let the elbow finish its path on every shot, without forcing it.',
    },
    headMovement: {
      title: 'Still head at release',
      finding:
        'In the 0.2 s after release, your head moved {{value}} of your shoulder width.',
      reason:
        'Looking for the arrow starts before it has left, and pulls the shot aside.',
      advice: 'Keep your eyes on the gold until you hear the arrow land.',
      goodAdvice: 'Keep watching the gold, not the arrow.',
    },
    bowArmDrop: {
      title: 'Bow arm stays up',
      finding: 'Your bow arm dropped {{value}} within 0.1 s of release.',
      negativeFinding: 'Your bow arm rose {{value}} within 0.1 s of release.',
      reason:
        'An arm that moves this early was already giving way as the arrow left.',
      advice:
        'Keep your bow hand on the gold and count to two before you lower it.',
      lowAdvice:
        'Push straight at the target and let the bow jump forward, without lifting it.',
      goodAdvice: 'Keep holding your finish until the arrow lands.',
    },
    postureChange: {
      title: 'Holding the finish',
      finding: 'Your upper body tipped {{value}} in the 0.4 s after release.',
      reason: 'Staying in place shows that push and pull were in balance.',
      advice:
        'Stay tall after the shot, as if posing for a photo, until the arrow lands.',
      goodAdvice: 'Use that still moment to call the shot before you look.',
    },
  },
} as const;
