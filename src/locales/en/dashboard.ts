export const dashboard = {
  title: 'Dashboard',
  deepDive: 'Deep-dive',
  noValue: '–',
  roundCount_one: '{{count}} round',
  roundCount_other: '{{count, number}} rounds',
  filters: {
    title: 'Period and setup',
    roundType: 'Round type',
    // A published round is stored as `custom` too.
    typeGroups: { all: 'All', custom: 'Other' },
    format: 'Format',
    period: 'Period',
    periods: {
      month: '30 days',
      quarter: '90 days',
      year: '12 months',
      all: 'All time',
    },
    allSetups: 'All setups',
    clear: 'Show all time and all setups',
  },
  notEnoughData: {
    title: 'Not enough data',
    message_one: 'Complete {{count}} more round to see your trends.',
    message_other: 'Complete {{count}} more rounds to see your trends.',
    filtered_zero: 'No complete round matches. Trends need {{min}}.',
    filtered_one: 'Only {{count}} complete round matches. Trends need {{min}}.',
    filtered_other:
      'Only {{count}} complete rounds match. Trends need {{min}}.',
    noHandicaps:
      'Only handicaps compare different rounds, and 3D and short practice rounds have none. Choose a round type to see its trend.',
  },
  trend: {
    metric: 'Trend',
    metrics: { averageArrow: 'Average arrow', handicap: 'Handicap' },
    eachRound: 'Each round',
    movingAverage: 'Average of five',
    allFormats: 'All formats',
    improving: 'Improving over {{count, number}} rounds',
    declining: 'Slipping over {{count, number}} rounds',
    unclear: 'No clear trend in the last {{count, number}} rounds',
    current: 'Now {{value}}',
  },
  glossary: 'What the figures mean',
  consistency: 'Consistency',
  fatigue: {
    label: 'Fatigue',
    flagged: 'Fatigue above {{percent}}%',
    smallDrop: 'A small fade',
    none: 'No sign of fatigue',
    pattern: 'A real pattern',
    means:
      'The average arrow is {{first}} in the first third of a distance and {{last}} in the last.',
  },
  losses: {
    title: 'Where the points go',
    subtitle: 'Points lost per round',
    causes: {
      vertical: 'Up and down',
      horizontal: 'Left and right',
      offCenter: 'Off centre',
      flyers: 'Flyers',
    },
    needsPlots:
      'Once {{count}} arrows are scored on the target face, this shows what costs you most.',
  },
  plots: {
    latestRounds: 'Latest {{count, number}} rounds',
    showAll: 'Use all {{count, number}} plotted rounds',
    showMore: 'Use the latest {{count, number}} rounds',
  },
  distribution: {
    title: 'Score distribution',
    subtitle: 'Share of {{count, number}} arrows',
  },
  averageByEnd: {
    title: 'Average by end',
    subtitle: 'From {{min}} to {{max}} an arrow',
  },
  goal: {
    title: 'Goal',
    invitation: 'Pick a score and see your odds of reaching it today.',
    set: 'Set a goal',
    score: 'Goal score',
    hint: '{{round}} · Your best is {{best}} out of {{max}}',
    odds: '{{odds}} chance today',
    belowOnePercent: 'Under 1%',
    aboveNinetyNinePercent: 'Over 99%',
    basis: 'Your last {{count}} rounds average {{mean}}',
    needsRounds: 'Your odds appear after {{count}} complete rounds',
    curve: 'Your chance of each score or better',
    save: 'Save goal',
    remove: 'Remove goal',
    removed: 'Goal removed',
  },
  predictions: {
    title: 'Predicted scores',
    subtitle: 'At a handicap of {{handicap}}',
    showAll: 'See all {{count}} rounds',
  },
  volume: {
    title: 'Arrows per week',
    subtitle: 'This week {{current, number}} · Last week {{previous, number}}',
    scored: 'Scored',
    unscored: 'Unscored',
    scope:
      'Counts rounds, logged arrows and done plan sessions. Matchplay and duel arrows count only if you log them.',
    studentScope:
      'Counts rounds and logged arrows, but not plan sessions, matchplay or duels.',
    quickLog: 'Log arrows shot without scoring',
    quickCount: '+{{count}}',
    other: 'Other…',
    logged_one: '{{count}} arrow logged',
    logged_other: '{{count, number}} arrows logged',
  },
  arrowLog: {
    title: 'Unscored arrows',
    count: 'Arrows',
    countHint:
      'Blank bale, warm-up, tuning or matches: anything outside a round.',
    save: 'Log arrows',
    recent: 'Logged recently',
    delete: 'Delete {{entry}}',
    deleted: 'Entry deleted',
  },
  personalBests: {
    title: 'Personal bests',
    label: 'Personal best',
    margin_zero: 'Level on points with your next best.',
    margin_one: '{{count}} point above your next best.',
    margin_other: '{{count}} points above your next best.',
  },
  cardHint: 'Personal bests now, and a trend after three rounds of one kind.',
};

export const dashboardSyncSubjects = {
  goal: 'a goal',
  arrowLog: 'unscored arrows',
};
