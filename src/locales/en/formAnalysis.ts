import { CLIP_LIMITS } from '../../../core/formAnalysis';
import { FORM_ACCOUNT_LIMITS } from '../../../core/protocol/formSessions';

const MAX_MEGABYTES = CLIP_LIMITS.maxSizeBytes / 1024 ** 2;
const { maxClipCount, maxStoredGigabytes, maxUnfinishedCount } =
  FORM_ACCOUNT_LIMITS;

export const formAnalysis = {
  section: {
    title: 'Form',
    captureMessage:
      'Film a shot for a replay, five scores and what to try next.',
    reportsMessage: 'Replays, scores and progress',
    pendingUploads_one: '{{count}} clip to upload',
    pendingUploads_other: '{{count}} clips to upload',
  },
  angles: { side: 'Side', front: 'Front', rear: 'Rear', other: 'Other' },
  views: {
    side: 'Side view',
    front: 'Front view',
    rear: 'Rear view',
    other: 'Other view',
  },
  checkpoints: {
    stance: 'Stance',
    anchor: 'Anchor',
    bowArm: 'Bow arm',
    release: 'Release',
    followThrough: 'Follow-through',
  },
  seconds: '{{value}}\u00a0s',
  dayAndTime: '{{day}}, {{time}}',
  capture: {
    title: 'Form capture',
    preview: 'Camera picture with a framing guide',
    angle: 'Camera angle',
    angleHints: {
      side: 'Best view: 3\u00a0m (10\u00a0ft) away, facing your chest, with head and feet in the picture.',
      front:
        'From the target side, well clear of the arrow. Nobody may stand there: use the timer.',
      rear: 'From behind your draw elbow, looking at the target, with head and feet in the picture.',
      other: 'From your back or at a slant, with head and feet in the picture.',
    },
    switchCamera: 'Switch camera',
    timer: 'Self-timer',
    timerSeconds_zero: 'Off',
    timerSeconds_other: '{{count}} s',
    bowType: 'Bow',
    record: 'Record',
    getReady: 'Take your stance',
    recording: 'Recording · {{seconds}}\u00a0s left',
    stop: 'Stop and analyse',
    discard: 'Discard',
    chooseVideo: 'Choose a video',
    deniedTitle: 'No access to the camera',
    deniedMessage:
      'Allow the camera in your settings to film here, or choose a video that you already have.',
    openSettings: 'Open settings',
    failedTitle: 'The camera stopped',
    failedMessage:
      'Close any other app that is using it, or choose a video that you already have.',
  },
  reports: {
    title: 'Form reports',
    emptyTitle: 'No form reports yet',
    emptyMessage: 'Each filmed shot appears here with its replay and scores.',
    film: 'Film a shot',
    priority: 'Work on: {{checkpoint}} ({{score}}/100)',
    snapShot: 'Work on: Anchor (no hold)',
    noPriority: 'No weak checkpoint',
    partial: 'Only partly scored',
    failed: 'Could not be analysed',
  },
  status: {
    uploading: 'Uploading',
    uploadingMessage:
      'You can leave this screen. Keep Nockline open until the upload ends.',
    paused: 'Upload paused',
    offlineMessage:
      'Needs connection. The clip is safe on this phone and carries on when you are back online.',
    remoteMessage:
      'Waiting for the rest of the clip from the phone that filmed it.',
    analysing: 'Analysing',
    analysingMessage:
      'You can leave this screen. The result will be under Form reports.',
    stages: {
      queued: 'Waiting to be analysed',
      reading: 'Reading the video',
      tracking: 'Following the shot',
      measuring: 'Measuring the form',
      preparingReplay: 'Preparing the replay',
    },
    rescoring: 'Scoring with the new release',
    rescoreFailed:
      'The new release could not be scored, so the report is unchanged. Try moving it again.',
    filmAgain: 'Film another shot',
  },
  failures: {
    unreadableVideo: {
      title: 'This video cannot be read',
      message: 'The file is empty, damaged or not a video. Choose another one.',
    },
    fileTooLarge: {
      title: 'This video is too large',
      message: `A video can be up to ${MAX_MEGABYTES} MB. Trim it to the shot and choose it again.`,
    },
    tooLong: {
      title: 'This video is too long',
      message: `A video can last up to ${CLIP_LIMITS.maxDurationSeconds} seconds. Trim it to the shot and choose it again.`,
    },
    resolutionTooHigh: {
      title: 'The resolution is too high',
      message:
        'A video can be up to 4K. Film at 1080p for the quickest result.',
    },
    noArcher: {
      title: 'No archer found',
      message:
        'Film in good light, close enough to fill at least half the height of the picture.',
    },
    archerOutOfFrame: {
      title: 'The archer is out of the picture',
      message:
        'Stand the phone still, with head, body and both arms in view for the whole shot.',
    },
    noShot: {
      title: 'No shot found',
      message:
        'Film from before the draw until two seconds after the release, and choose the camera angle that you film from. A let-down is not a shot.',
    },
    ffmpegMissing: {
      title: 'Analysis is unavailable',
      message:
        'The server is missing FFmpeg, which it needs to read video. The clip is kept, so try again later.',
    },
    timeout: {
      title: 'The analysis took too long',
      message: 'The clip is kept. Try again, or film a shorter one at 1080p.',
    },
    crashed: {
      title: 'The analysis stopped',
      message:
        'Something went wrong on our side. The clip is kept, so try again.',
    },
  },
  replay: {
    picture: 'Replay of the shot with the tracked pose',
    unavailable: 'The video cannot be played right now.',
    play: 'Play',
    pause: 'Pause',
    position: 'Replay position',
    previousFrame: 'Previous frame',
    nextFrame: 'Next frame',
    speed: '{{rate}}×',
    speedLabel: 'Speed: {{rate}}×',
    zoomIn: 'Zoom to the archer',
    zoomOut: 'Show the whole picture',
    shots: 'Shots in this clip',
    shot: 'Shot {{number}}',
    phases: {
      draw: 'Draw',
      anchor: 'Anchor',
      release: 'Release',
      followThrough: 'Follow-through',
    },
    uncertainRelease: 'Release?',
    goToPhase: 'Go to {{phase}}',
    layers: {
      skeleton: 'Skeleton',
      angles: 'Angles',
      handPath: 'Hand path',
      comparison: 'Compare',
    },
    earlierShot: 'Earlier shot, drawn dashed at anchor',
    scoreChange: '{{checkpoint}}\u00A0{{earlier}}\u00A0→\u00A0{{current}}',
    noEarlierShot:
      'There is no earlier shot from this angle to compare with yet.',
  },
  release: {
    uncertain:
      'This release was hard to see, and the scores depend on it. Check that it is marked in the right place.',
    hold: 'Hold {{value}}\u00a0s',
    noHold: 'No hold',
    time: 'Release {{time}}',
    move: 'Move release',
    instruction: 'Drag or step to the first frame where the string has gone.',
    rescore: 'Rescore',
  },
  report: {
    title: 'Form report',
    median: 'Median of {{count}} shots',
    faults_zero: 'Looks good',
    faults_one: '{{count}} thing to work on',
    faults_other: '{{count}} things to work on',
    partialScore: '{{score}}*',
    partialWarning:
      '* Partly visible. The camera missed some of this, so even a high score can hide a fault. For a full check, film facing your chest, head to feet.',
    partialFaults_zero: 'Partly visible · What was missed',
    partialFaults_one: 'Partly visible · {{count}} thing to work on',
    partialFaults_other: 'Partly visible · {{count}} things to work on',
    howToFilm: 'Not visible · How to film it',
    priority: 'Work on this first',
    advice: 'Try this: ',
    drills: 'Drills for this',
    history: 'Progress from this angle',
    historyCheckpoint: 'Checkpoint',
    historyChart: '{{checkpoint}} scores, oldest first: {{scores}}',
    noHistory: 'A second clip from this angle starts the chart.',
    share: 'Save or share the video',
    fileName: 'Nockline-shot-{{date}}.mp4',
    delete: 'Delete clip',
    deleteTitle: 'Delete this clip?',
    deleteMessage:
      'The video and its report are removed from your account for good.',
  },
};

export const formAnalysisErrors = {
  upload_offset_mismatch:
    'The upload was interrupted. It carries on in a moment.',
  video_storage_full: `An account holds up to ${maxStoredGigabytes} GB or ${maxClipCount} clips. Delete some old clips, then try again.`,
  too_many_analyses: `${maxUnfinishedCount} of your clips are already uploading or being analysed. Wait for one to finish, or delete one.`,
  analysis_in_progress: 'This clip is being scored. Wait for it to finish.',
};
