const formTexts = {
  evidence:
    'It scores {{observed}} out of 100 in your latest form reports. A sound shot scores {{reference}} or more.',
  target:
    'Raise your {{topic}} score from {{initial}} to an average of {{target}} in new form reports.',
  measure: 'Score in your form reports',
};

export const trainingCoach = {
  title: 'Deep-dive',
  entryTitle: 'AI coach deep-dive',
  summary: 'Find the one thing to train next',
  priority: 'Your priority',
  gain_one: 'Fixing it is worth about {{count}} point a round',
  gain_other: 'Fixing it is worth about {{count}} points a round',
  roughGain_one: 'Worth perhaps {{count}} point a round',
  roughGain_other: 'Worth perhaps {{count}} points a round',
  shortGain: '+{{points}}',
  sampleSize_one: 'From one round',
  sampleSize_other:
    'From the {{arrowCount}} arrows of your last {{count}} rounds',
  matchSampleSize:
    'From {{matchArrowCount}} match arrows and {{practiceArrowCount}} practice arrows',
  averageArrow: 'Average arrow',
  consistency: 'Consistency',
  whatToDo: 'What to do',
  otherFindings: 'After that',
  otherFindingsWithGain: 'After that, in points a round',
  units: {
    rings: '{{value}}\u00a0rings',
    ratio: '{{value}}×',
  },
  verdicts: {
    noClearFault: {
      title: 'No clear fault',
      message:
        'Nothing in your recent shooting stands out from chance. Your points will come from steady, all-round practice.',
    },
    tooLittleData: {
      title: 'Not enough to go on yet',
      message:
        'It takes at least two complete rounds from the past year, with 60 arrows between them, to tell a habit from a bad day.',
    },
  },
  confidence: {
    high: {
      title: 'Very sure',
      message: 'Chance alone would almost never make a pattern this strong.',
    },
    moderate: {
      title: 'Fairly sure',
      message:
        'Chance seldom makes a pattern this strong, but it can. A few more rounds will settle it.',
    },
    guideline: {
      title: 'A rule of thumb',
      message:
        'This comes from a guideline, not from where your arrows land, so any gain in points is a rough guess.',
    },
  },
  priorities: {
    offCentre: {
      evidence:
        'The centre of your group sits {{direction}}, {{observed}} from the middle of the face.',
      advice:
        'Move your sight toward the group, and check it on a dozen arrows. If the offset comes back, look at your stance and your alignment.',
      barebowAdvice:
        'Move your aiming point the opposite way, or adjust your crawl for height, and check it on a dozen arrows. If the offset comes back, look at your string picture.',
      target:
        'Bring your group’s centre from {{initial}} out to within {{target}}.',
      measure: 'Distance of your group from the middle',
    },
    verticalSpread: {
      evidence: 'Your group is {{observed}} tall, but only {{reference}} wide.',
      advice:
        'A tall group usually comes from a changing anchor or draw length, or from a bow arm that drops early.',
      target:
        'Bring your group’s height from {{initial}} its width to {{target}} or less.',
      measure: 'Height of your group against its width',
    },
    horizontalSpread: {
      evidence: 'Your group is {{observed}} wide, but only {{reference}} tall.',
      advice:
        'Out of the wind, a wide group usually comes from a twisting bow hand, changing alignment, or a release that leaves your face.',
      target:
        'Bring your group’s width from {{initial}} its height to {{target}} or less.',
      measure: 'Width of your group against its height',
    },
    flyers: {
      evidence:
        '{{observed}} of your arrows land far outside your group. Chance would explain about {{reference}}.',
      advice:
        'Your ordinary shot is better than your score. Let down when a shot feels wrong, and check that the strays are not always the same arrow.',
      target: 'Cut your flyers from {{initial}} of your arrows to {{target}}.',
      measure: 'Share of your arrows that are flyers',
    },
    fatigue: {
      evidence:
        'Your average arrow falls from {{reference}} in the first third of a round to {{observed}} in the last.',
      advice:
        'Build stamina gradually, eat and drink during a round, and check that you can still control your draw weight on the last end.',
      target:
        'Cut the late drop from {{initial}} to {{target}} points an arrow.',
      measure: 'Points an arrow lost in the last third',
    },
    slowStart: {
      evidence:
        'Your opening ends average {{observed}} an arrow, against {{reference}} for the rest.',
      advice:
        'You are warming up on the scorecard. Use the same warm-up before every round, and treat your practice arrows as if they counted.',
      target:
        'Cut the opening gap from {{initial}} to {{target}} points an arrow.',
      measure: 'Points an arrow lost in the opening ends',
    },
    pressure: {
      evidence:
        'You average {{observed}} an arrow in matches, against {{reference}} in practice at the same distance and face.',
      advice:
        'The skill is there. Put something at stake in practice, and keep your match shot to its usual routine and timing.',
      target:
        'Cut the match gap from {{initial}} to {{target}} points an arrow.',
      measure: 'Points an arrow lost in matches',
    },
    lowVolume: {
      evidence:
        'You recorded {{observed}} arrows a week over the last four weeks. Progress at your level needs {{reference}} or more.',
      advice:
        'Add one short session a week. If you shoot arrows that you do not score, log them on the dashboard so that they count.',
      target: 'Go from {{initial}} to {{target}} arrows a week.',
      measure: 'Arrows a week',
    },
    risingVolume: {
      evidence:
        'You shot {{observed}} arrows in the last seven days, against {{reference}} a week before that.',
      advice:
        'A sudden jump tires your form and strains your shoulders. Ease off for a week, then add a little at a time.',
      target: 'Come down from {{initial}} to at most {{target}} arrows a week.',
      measure: 'Arrows in the last seven days',
    },
    stance: {
      ...formTexts,
      advice:
        'Stand the same way for every arrow, and keep your head over your hips from the draw to the finish.',
    },
    anchor: {
      ...formTexts,
      evidence: `${formTexts.evidence} A shot with no hold counts as 0.`,
      advice:
        'Set your head first, bring the string to it, and keep the same contact until the arrow goes.',
    },
    bowArm: {
      ...formTexts,
      advice:
        'Reach toward the target with a low shoulder and a soft hand, so that bone carries the load.',
    },
    release: {
      ...formTexts,
      advice:
        'Keep your elbow moving back through the shot, so that your hand follows it along your neck.',
    },
    followThrough: {
      ...formTexts,
      advice:
        'Keep your bow arm up and your eyes on the gold until you hear the arrow land.',
    },
  },
  charts: {
    face: 'Your plotted arrows, with the outline of your group',
    layers: { arrows: 'Arrows', group: 'Group', flyers: 'Flyers' },
    values: 'Arrows by score',
    ordinaryArrows: 'Ordinary arrows',
    ends: 'Average arrow by end',
    weeks: 'Arrows in the last four weeks',
    weeksAgo_zero: 'Last 7 days',
    weeksAgo_one: 'A week ago',
    weeksAgo_other: '{{count}} weeks ago',
    form: 'Your latest form reports',
    matches: 'Average arrow',
    practice: 'In practice',
    match: 'In matches',
  },
  target: {
    title: 'Your target',
    setOn:
      'Set on {{date}}. Each deep-dive checks it against what you have recorded since.',
  },
  followUp: {
    title: 'Your last priority, since {{date}}',
    outcomes: {
      reached: 'You reached the target. The work paid off.',
      improved: 'Clearly better, and not yet at the target.',
      unchanged: 'No clear change yet: the difference so far could be chance.',
      worse:
        'It has got worse. Check for a change in your equipment or routine.',
      unmeasured: 'You have recorded nothing new to measure it by.',
    },
    values: { initial: 'Then', current: 'Since', target: 'Target' },
  },
  missingEvidence: {
    title: 'What to record next',
    rounds: {
      title: 'Score more rounds',
      message: 'The more recent arrows, the smaller the fault that shows.',
    },
    plottedArrows: {
      title: 'Plot a round on the face',
      message:
        'Positions show an off-centre, tall or wide group. Scores alone cannot.',
    },
    formReport: {
      title: 'Film a shot',
      message: 'A form report shows which part of your shot is weakest.',
    },
  },
};
