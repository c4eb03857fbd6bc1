import { INDOOR_METRIC, OUTDOOR_METRIC, type RoundFamily } from './roundFamily';

export const WORLD_ARCHERY_FAMILIES: RoundFamily[] = [
  {
    ...INDOOR_METRIC,
    endCounts: [20],
    faceDiametersCm: [40],
    variants: ['compound', 'triple', 'compound_triple'],
    rounds: [['wa18', 'WA 18m', 18]],
  },
  {
    ...INDOOR_METRIC,
    endCounts: [20],
    faceDiametersCm: [60],
    variants: ['compound', 'triple', 'compound_triple'],
    rounds: [['wa25', 'WA 25m', 25]],
  },
  {
    ...OUTDOOR_METRIC,
    endCounts: [6, 6, 6, 6],
    faceDiametersCm: [122, 122, 80, 80],
    rounds: [
      ['wa1440_90', 'WA 1440 (90m)', 90, 70, 50, 30],
      ['wa1440_70', 'WA 1440 (70m)', 70, 60, 50, 30],
      ['wa1440_60', 'WA 1440 (60m)', 60, 50, 40, 30],
    ],
  },
  {
    ...OUTDOOR_METRIC,
    scoringSystem: '10_zone_6_ring',
    endCounts: [6, 6, 6, 6],
    faceDiametersCm: [122, 122, 80, 80],
    rounds: [
      ['wa1440_90_small', 'WA 1440 (90m) 6-zone', 90, 70, 50, 30],
      ['wa1440_70_small', 'WA 1440 (70m) 6-zone', 70, 60, 50, 30],
      ['wa1440_60_small', 'WA 1440 (60m) 6-zone', 60, 50, 40, 30],
    ],
  },
  {
    ...OUTDOOR_METRIC,
    endCounts: [12],
    faceDiametersCm: [122],
    rounds: [
      ['wa720_70', 'WA 720 (70m)', 70],
      ['wa720_60', 'WA 720 (60m)', 60],
      ['wa720_40', 'WA 720 (40m)', 40],
      ['wa720_50_b', 'WA 720 (50m) Barebow', 50],
      ['wa720_30_b', 'WA 720 (30m) Barebow', 30],
    ],
  },
  {
    ...OUTDOOR_METRIC,
    endCounts: [12],
    faceDiametersCm: [80],
    rounds: [
      ['wa720_50_c', 'WA 720 (50m) Compound', 50],
      ['wa720_40_c', 'WA 720 (40m) Compound', 40],
      ['30_vi', 'WA 30m (VI)', 30],
    ],
  },
  {
    ...OUTDOOR_METRIC,
    endCounts: [5, 5, 5],
    faceDiametersCm: [122, 122, 122],
    rounds: [['wa900', 'WA 900', 60, 50, 40]],
  },
  {
    ...OUTDOOR_METRIC,
    scoringSystem: '11_zone',
    endCounts: [10],
    faceDiametersCm: [122],
    rounds: [
      ['wa660_70', 'WA 660 (70m)', 70],
      ['wa660_60', 'WA 660 (60m)', 60],
      ['wa660_50_b', 'WA 660 (50m) Barebow', 50],
    ],
  },
  {
    ...OUTDOOR_METRIC,
    scoringSystem: '11_zone',
    endCounts: [10],
    faceDiametersCm: [80],
    rounds: [['wa660_50_c', 'WA 660 (50m) Compound', 50]],
  },
  {
    ...OUTDOOR_METRIC,
    scoringSystem: '11_zone_6_ring',
    endCounts: [10],
    faceDiametersCm: [80],
    rounds: [['wa660_50_c_small', 'WA 660 (50m) Compound 6-zone', 50]],
  },
  {
    ...OUTDOOR_METRIC,
    endCounts: [6, 12, 6],
    faceDiametersCm: [60, 80, 122],
    rounds: [['1440_vi', 'WA 1440 (VI)', 30, 30, 30]],
  },
  {
    ...INDOOR_METRIC,
    endCounts: [20],
    faceDiametersCm: [60],
    rounds: [['18_vi', 'WA 18m (VI)', 18]],
  },
];
