import { OUTDOOR_METRIC, type RoundFamily } from './roundFamily';

export const ARCHERY_GB_METRIC_FAMILIES: RoundFamily[] = [
  {
    ...OUTDOOR_METRIC,
    endCounts: [6, 6, 6, 6],
    faceDiametersCm: [122, 122, 80, 80],
    rounds: [
      ['metric_i', 'Metric I', 70, 60, 50, 30],
      ['metric_ii', 'Metric II', 60, 50, 40, 30],
      ['metric_iii', 'Metric III', 50, 40, 30, 20],
      ['metric_iv', 'Metric IV', 40, 30, 20, 10],
      ['metric_v', 'Metric V', 30, 20, 15, 10],
    ],
  },
  {
    ...OUTDOOR_METRIC,
    endCounts: [6, 6],
    faceDiametersCm: [122, 122],
    rounds: [
      ['long_metric_90', 'Long Metric (90m)', 90, 70],
      ['long_metric_70', 'Long Metric (70m)', 70, 60],
      ['long_metric_i', 'Long Metric I', 70, 60],
      ['long_metric_ii', 'Long Metric II', 60, 50],
      ['long_metric_iii', 'Long Metric III', 50, 40],
      ['long_metric_iv', 'Long Metric IV', 40, 30],
      ['long_metric_v', 'Long Metric V', 30, 20],
    ],
  },
  {
    ...OUTDOOR_METRIC,
    endCounts: [6, 6],
    faceDiametersCm: [80, 80],
    rounds: [
      ['short_metric', 'Short Metric', 50, 30],
      ['short_metric_i', 'Short Metric I', 50, 30],
      ['short_metric_ii', 'Short Metric II', 40, 30],
      ['short_metric_iii', 'Short Metric III', 30, 20],
      ['short_metric_iv', 'Short Metric IV', 20, 10],
      ['short_metric_v', 'Short Metric V', 15, 10],
    ],
  },
  {
    ...OUTDOOR_METRIC,
    endCounts: [12],
    faceDiametersCm: [122],
    rounds: [
      ['metric_122_50', 'Metric 122-50', 50],
      ['metric_122_40', 'Metric 122-40', 40],
      ['metric_122_30', 'Metric 122-30', 30],
    ],
  },
  {
    ...OUTDOOR_METRIC,
    endCounts: [12],
    faceDiametersCm: [80],
    rounds: [
      ['metric_80_50', 'Metric 80-50', 50],
      ['metric_80_40', 'Metric 80-40', 40],
      ['metric_80_30', 'Metric 80-30', 30],
    ],
  },
  {
    ...OUTDOOR_METRIC,
    endCounts: [5, 5, 5],
    faceDiametersCm: [122, 122, 122],
    rounds: [
      ['agb900_70', 'AGB 900 70', 70, 60, 50],
      ['agb900_60', 'AGB 900 60', 60, 50, 40],
      ['agb900_50', 'AGB 900 50', 50, 40, 30],
      ['agb900_40', 'AGB 900 40', 40, 30, 20],
      ['agb900_30', 'AGB 900 30', 30, 20, 10],
    ],
  },
];
