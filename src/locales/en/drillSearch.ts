import type { Drill } from '../../../core/training';

/** Indexed but never shown: a beginner's words for the problem that a drill addresses. */
const keywords: Partial<Record<Drill['key'], string>> = {
  elbowTurn:
    'string hits hitting slaps slapping bruises bruised bruising arm forearm',
  followTheGroup: 'aiming arrows going landing missing left right high low',
  gripLine: 'holding bow twists twisting torque',
  hookCheck:
    'arrows falls falling fell drops dropping slips slipping comes coming off from rest when drawing fingers pinches pinching',
  paperPlate: 'arrows scattered everywhere all over missing target',
  tapedFeet: 'standing',
};

export const drillSearch = {
  keywords,
  stopWords: [
    'a',
    'an',
    'and',
    'are',
    'do',
    'for',
    'how',
    'i',
    'is',
    'keep',
    'keeps',
    'my',
    'the',
    'to',
    'too',
  ],
};
