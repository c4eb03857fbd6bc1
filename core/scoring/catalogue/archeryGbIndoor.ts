import {
  INDOOR_IMPERIAL,
  INDOOR_METRIC,
  type RoundFamily,
} from './roundFamily';

export const ARCHERY_GB_INDOOR_FAMILIES: RoundFamily[] = [
  {
    ...INDOOR_IMPERIAL,
    endCounts: [10],
    faceDiametersCm: [40],
    variants: ['compound', 'triple', 'compound_triple'],
    rounds: [['bray_i', 'Bray I', 20]],
  },
  {
    ...INDOOR_IMPERIAL,
    endCounts: [10],
    faceDiametersCm: [60],
    variants: ['compound', 'triple', 'compound_triple'],
    rounds: [['bray_ii', 'Bray II', 25]],
  },
  {
    ...INDOOR_METRIC,
    endCounts: [24],
    faceDiametersCm: [80],
    variants: ['compound'],
    rounds: [['stafford', 'Stafford', 30]],
  },
  {
    ...INDOOR_IMPERIAL,
    endCounts: [20],
    faceDiametersCm: [60],
    variants: ['compound', 'triple', 'compound_triple'],
    rounds: [['portsmouth', 'Portsmouth', 20]],
  },
  {
    ...INDOOR_IMPERIAL,
    scoringSystem: 'Worcester',
    arrowsPerEnd: 5,
    endCounts: [12],
    faceDiametersCm: [40.64],
    rounds: [['worcester', 'Worcester', 20]],
  },
  {
    ...INDOOR_IMPERIAL,
    scoringSystem: 'Worcester_2_ring',
    arrowsPerEnd: 5,
    endCounts: [12],
    faceDiametersCm: [40.64],
    rounds: [['worcester_5_centre', 'Worcester 5-Spot', 20]],
  },
  {
    ...INDOOR_METRIC,
    scoringSystem: '10_zone_5_ring',
    endCounts: [20],
    faceDiametersCm: [40],
    rounds: [['vegas', 'Vegas', 18]],
  },
  {
    ...INDOOR_METRIC,
    scoringSystem: '10_zone_5_ring_compound',
    endCounts: [20],
    faceDiametersCm: [40],
    rounds: [['vegas_compound', 'Vegas Compound', 18]],
  },
  {
    ...INDOOR_IMPERIAL,
    endCounts: [10],
    faceDiametersCm: [40],
    variants: ['triple'],
    rounds: [['vegas_300', 'Vegas 300', 20]],
  },
];
