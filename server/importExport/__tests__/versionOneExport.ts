import AdmZip from 'adm-zip';

const SETUP_ID = '11111111-1111-4111-8111-111111111111';
const ROUND_ID = '22222222-2222-4222-8222-222222222222';
const OTHER_ID = '33333333-3333-4333-8333-333333333333';
const CREATED_AT = '2026-03-14T18:30:00.000Z';

/** Minimal version 1 records, for tests that alter an archive. */
export const VERSION_ONE_RECORDS = {
  bowSetup: {
    id: SETUP_ID,
    name: 'Blue bow',
    bowType: 'recurve',
    riser: '',
    limbs: '',
    arrowModel: '',
    fletching: '',
    hasFingerRelease: false,
    hasGlassLimbs: false,
    drawWeightLb: 34,
    drawLengthIn: null,
    bowSpeedFps: null,
    braceHeightCm: null,
    tillerMm: null,
    nockingPointMm: null,
    arrowLengthIn: null,
    balancePointIn: null,
    pointGrain: null,
    spine: null,
    windFactor: null,
    cmPerClick: null,
    notes: '',
    createdAt: CREATED_AT,
  },
  sightMark: {
    id: OTHER_ID,
    setupId: SETUP_ID,
    distanceM: 18,
    distanceUnit: 'm',
    mark: 2.5,
    createdAt: CREATED_AT,
  },
  tuningLog: {
    id: OTHER_ID,
    setupId: SETUP_ID,
    method: 'paper',
    stepIndex: 0,
    done: true,
    note: '',
  },
  round: {
    id: ROUND_ID,
    roundType: 'custom',
    formatId: null,
    name: null,
    stages: [
      {
        distanceM: 18,
        distanceUnit: 'm',
        faceDiameterCm: 40,
        scoringSystem: '10_zone',
        arrowsPerEnd: 1,
        endCount: 1,
      },
    ],
    isIndoor: true,
    setupId: SETUP_ID,
    input: 'face',
    status: 'closed',
    startedAt: CREATED_AT,
    closedAt: CREATED_AT,
    notes: '',
    sightMoveArrowCounts: [],
  },
  end: {
    id: OTHER_ID,
    roundId: ROUND_ID,
    index: 0,
    distanceM: 18,
    arrows: [{ id: OTHER_ID, index: 0, value: 9, isX: false, x: 0.1, y: -0.1 }],
    deletedArrowIds: [],
  },
  journalEntry: {
    id: OTHER_ID,
    date: '2026-03-14',
    mood: 4,
    text: 'Calm',
    tags: [],
    roundId: ROUND_ID,
    createdAt: CREATED_AT,
    revisionId: OTHER_ID,
    parentRevisionId: null,
  },
  routine: { id: OTHER_ID, name: 'Shot', steps: ['Breathe'] },
};

export function createZip(textsByName) {
  const zip = new AdmZip();
  for (const [name, text] of Object.entries(textsByName))
    zip.addFile(name, Buffer.from(text)).header.time = new Date(2026, 2, 14);
  return zip.toBuffer();
}

export function listVersionOneFiles(manifestChanges = {}) {
  const entities = Object.keys(VERSION_ONE_RECORDS);
  const manifest = {
    format: 'nockline-export',
    version: 1,
    accountId: OTHER_ID,
    entities,
  };
  return {
    'manifest.json': JSON.stringify({ ...manifest, ...manifestChanges }),
    ...Object.fromEntries(
      entities.map(entity => [
        `records/${entity}.jsonl`,
        `${JSON.stringify(VERSION_ONE_RECORDS[entity])}\n`,
      ]),
    ),
  };
}
