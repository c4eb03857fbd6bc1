import { INDOOR_METRIC, OUTDOOR_METRIC, type RoundFamily } from './roundFamily';

export const ARCHERY_AUSTRALIA_FAMILIES: RoundFamily[] = [
  {
    ...INDOOR_METRIC,
    endCounts: [10],
    faceDiametersCm: [40],
    variants: ['compound', 'triple', 'compound_triple'],
    rounds: [['australian_indoor_1', 'Australian Indoor 1', 18]],
  },
  {
    ...INDOOR_METRIC,
    endCounts: [10],
    faceDiametersCm: [60],
    variants: ['compound', 'triple', 'compound_triple'],
    rounds: [['australian_indoor_2', 'Australian Indoor 2', 25]],
  },
  {
    ...OUTDOOR_METRIC,
    endCounts: [6, 6, 6, 6],
    faceDiametersCm: [122, 122, 80, 80],
    rounds: [
      ['aa_50_1440', 'AA50/1440', 50, 40, 30, 20],
      ['aa_40_1440', 'AA40/1440', 40, 30, 30, 20],
    ],
  },
  {
    ...OUTDOOR_METRIC,
    endCounts: [5, 5, 5, 5],
    faceDiametersCm: [122, 122, 122, 122],
    rounds: [
      ['long_sydney', 'Long Sydney', 90, 70, 60, 50],
      ['sydney', 'Sydney', 70, 60, 50, 40],
    ],
  },
  {
    ...OUTDOOR_METRIC,
    endCounts: [5, 5, 5, 5],
    faceDiametersCm: [122, 122, 80, 80],
    rounds: [
      ['long_brisbane', 'Long Brisbane', 90, 70, 60, 50],
      ['brisbane', 'Brisbane', 70, 60, 50, 40],
      ['adelaide', 'Adelaide', 60, 50, 40, 30],
      ['short_adelaide', 'Short Adelaide', 50, 40, 30, 20],
    ],
  },
  {
    ...OUTDOOR_METRIC,
    endCounts: [5, 5, 5],
    faceDiametersCm: [122, 122, 122],
    rounds: [
      ['hobart', 'Hobart', 90, 70, 50],
      ['perth', 'Perth', 70, 60, 50],
      ['canberra', 'Canberra', 60, 50, 40],
      ['short_canberra', 'Short Canberra', 50, 40, 30],
      ['junior_canberra', 'Junior Canberra', 40, 30, 20],
      ['mini_canberra', 'Mini Canberra', 30, 20, 10],
    ],
  },
  {
    ...OUTDOOR_METRIC,
    endCounts: [15],
    faceDiametersCm: [122],
    rounds: [
      ['grange', 'Grange', 60],
      ['melbourne', 'Melbourne', 50],
      ['darwin', 'Darwin', 40],
      ['geelong', 'Geelong', 30],
      ['newcastle', 'Newcastle', 20],
    ],
  },
  {
    ...OUTDOOR_METRIC,
    endCounts: [15],
    faceDiametersCm: [80],
    rounds: [
      ['holt', 'Holt', 50],
      ['samford', 'Samford', 40],
      ['drake', 'Drake', 30],
    ],
  },
  {
    ...OUTDOOR_METRIC,
    endCounts: [6, 6],
    faceDiametersCm: [122, 122],
    rounds: [
      ['wollongong', 'Wollongong', 90, 70],
      ['townsville', 'Townsville', 70, 60],
    ],
  },
  {
    ...OUTDOOR_METRIC,
    endCounts: [6, 6],
    faceDiametersCm: [80, 80],
    rounds: [['launceston', 'Launceston', 50, 30]],
  },
  {
    ...OUTDOOR_METRIC,
    endCounts: [12],
    faceDiametersCm: [122],
    rounds: [
      ['aa_50_720', 'AA50/720', 50],
      ['aa_40_720', 'AA40/720', 40],
      ['aa_30_720', 'AA30/720', 30],
      ['aa_20_720', 'AA20/720', 30],
    ],
  },
];
