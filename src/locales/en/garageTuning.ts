const prepareText =
  'Fit everything you shoot with, set the brace height, and line the arrow up with the string as the bow’s maker says. Use straight arrows, and warm up first.';

export const tuning = {
  prompts: {
    paper: 'Tap the tear that looks like yours',
    bareShaft: 'Tap where the bare shaft landed',
  },
  legends: {
    paper:
      'Look from the side you shot from. The point makes the round hole, and the fletched tail makes the three slits.',
    bareShaft:
      'Your fletched group is in the middle. Go by where the shaft went in, not how it leans.',
  },
  observations: {
    paper: 'Tail {{direction}}',
    bareShaft: 'Bare shaft {{direction}}',
  },
  centered: { paper: 'Clean hole', bareShaft: 'Bare shaft in the group' },
  releaseType: 'Release',
  releaseTypes: { fingers: 'Fingers', releaseAid: 'Release aid' },
  tuned: 'Your arrow leaves the bow straight. There is nothing to adjust.',
  fixFirst: 'Fix this first',
  fixSecond: 'Then this',
  likelyCause: 'Likely cause',
  oneAtATime: 'Go in order, and shoot again after each change.',
  causes: {
    nockHigh: 'The nocking point is too high',
    nockLow: 'The nocking point is too low',
    stiff: 'The arrow is too stiff',
    weak: 'The arrow is too weak',
    restMisaligned: 'The rest is out of line with the string',
  },
  adjustments: {
    lowerNockingPoint:
      'Lower the nocking point by about 1\u00a0mm (1/32\u00a0in).',
    raiseNockingPoint:
      'Raise the nocking point by about 1\u00a0mm (1/32\u00a0in).',
    raiseRest:
      'If the loop is hard to move, raise the rest by that much instead.',
    lowerRest:
      'If the loop is hard to move, lower the rest by that much instead.',
    checkClearance:
      'Powder the vanes, shoot, and look for marks where they touch the bow.',
    checkTiller: 'Check the tiller against the maker’s figure.',
    checkCamTiming:
      'Have a shop check that the cams reach their stops together.',
    softenPlunger:
      'If you have a pressure button, soften it by a quarter turn.',
    stiffenPlunger:
      'If you have a pressure button, stiffen it by a quarter turn.',
    moveRestLeft:
      'Move the rest left, as you face the target, by about 0.5\u00a0mm (1/64\u00a0in). If that makes it worse, go the other way.',
    moveRestRight:
      'Move the rest right, as you face the target, by about 0.5\u00a0mm (1/64\u00a0in). If that makes it worse, go the other way.',
    checkGrip: 'Relax your bow hand, so that it does not twist the grip.',
    checkCamLean: 'Have a shop check the cams for lean.',
    checkSpine:
      'Check your shafts in the spine calculator. With a release aid, this test cannot tell stiff from weak.',
    increaseDrawWeight: 'Add a little draw weight, within the maker’s limits.',
    decreaseDrawWeight:
      'Take off a little draw weight, within the maker’s limits.',
    useHeavierPoint: 'Fit a heavier point.',
    useLighterPoint: 'Fit a lighter point.',
    useWeakerShaft: 'Change to a weaker shaft: a higher spine number.',
    useStifferShaft: 'Change to a stiffer shaft: a lower spine number.',
  },
  stepsHeader: 'Step by step',
  progress: '{{doneCount}} of {{stepCount}} steps done',
  needsSetup: 'Checkmarks and notes are kept with a setup.',
  stepTitle: '{{stepNumber}}. {{title}}',
  editNote: 'Note on {{step}}',
  note: 'Note',
  noteHint: 'Saved as you type.',
  steps: {
    prepare: {
      title: 'Set the bow up as you shoot it',
      text: prepareText,
      text_barebow: `${prepareText} If you string-walk, keep to one crawl.`,
    },
    hangPaper: {
      title: 'Hang the paper',
      text: 'Stretch a sheet over a frame at shoulder height, two paces in front of a safe target, so the whole arrow is through before it lands.',
    },
    shootPaper: {
      title: 'Shoot three tears',
      text: 'Stand two paces from the paper and shoot level. If the tears differ, work on the shot before you touch the bow.',
    },
    stripShafts: {
      title: 'Prepare two bare shafts',
      text: 'Take them from the same set as your fletched arrows. Tape in place of the vanes keeps the weight the same.',
    },
    shootGroup: {
      title: 'Shoot both kinds at one spot',
      text: 'Start close, as a bare shaft can veer off the target, then go back to about 15 paces. Trust only what repeats over several ends.',
    },
    fixVertical: {
      title: 'Correct up and down',
      text: 'Tap your result in the picture above. Cure high or low first, as it can disguise a sideways fault.',
    },
    fixHorizontal: {
      title: 'Correct left and right',
      text: 'Shoot again and tap the new result. Note each change, so that you can take it back.',
    },
    confirmPaper: {
      title: 'Confirm from further back',
      text: 'Step back two more paces and repeat. A wobbling arrow can happen to be straight at one distance.',
    },
    confirmGroup: {
      title: 'Confirm at a longer distance',
      text: 'Repeat at about 25 paces on a calm day, with smaller changes. Bare shafts at the edge of the group are good enough.',
    },
    record: {
      title: 'Record the result',
      text: 'Save the brace height, tiller and nocking point in your setup. Shoot your sight marks again, as tuning moves them.',
    },
  },
};
