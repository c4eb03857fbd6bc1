import type { EntityName } from '../../../core/protocol/entities/registry';
import type { ImportFailure, LineError } from '../../../core/protocol/imports';

const SAVE_AS_CSV =
  'Open it in your spreadsheet app, save it as “CSV UTF-8” and choose that file.';
const TOO_LARGE =
  'That file is too large. A file may hold 50 MB, or 500 MB unzipped. Split it and import each part.';

export const importExportErrors = {
  import_file_empty: 'That file is empty. Choose another one.',
  import_file_too_large: TOO_LARGE,
};

export const importExport = {
  title: 'Import scores',
  subtitle: 'From MyTargets, a spreadsheet or a Nockline export',
  hint: 'You see a preview first. An import only adds, and you can undo it.',
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  formats: {
    myTargets: 'MyTargets',
    sheet: 'Your own spreadsheet',
    nockline: 'Nockline export',
  },
  formatHints: {
    myTargets: 'Export your trainings from MyTargets as a CSV file.',
    sheet: 'Saved as CSV, with one end in each row:',
    nockline: 'The zip file, just as it was exported.',
  },
  example: { date: 'Date', distance: 'Distance' },
  earlierImports: 'Earlier imports',
  statuses: {
    uploading: 'Sending the file',
    reading: 'Reading the file',
    ready: 'Ready to import',
    importing: 'Importing',
    imported: 'Imported',
    undoing: 'Undoing the import',
    undone: 'Undone',
    failed: 'Nothing was imported',
  },
  canLeave: 'You can leave this screen. It carries on in the background.',
  roundCount_one: '{{count, number}} round',
  roundCount_other: '{{count, number}} rounds',
  number: '{{value, number}}',
  dateRange: '{{first}} to {{last}}',
  preview: {
    title: 'Import',
    rounds: 'Rounds',
    arrows: 'Arrows',
    points: 'Points',
    otherRecords: 'Also in this file',
    latestRounds: 'Latest rounds',
    existingRounds_one:
      '{{count, number}} round was in your account already, and is skipped.',
    existingRounds_other:
      '{{count, number}} rounds were in your account already, and are skipped.',
    nothingNew: 'There is nothing new in this file.',
    importRounds_one: 'Import {{count, number}} round',
    importRounds_other: 'Import {{count, number}} rounds',
    importRecords: 'Import',
    imported: 'Imported. It will be on all your phones shortly.',
  },
  similarRounds: {
    notice_one:
      '{{count, number}} round is skipped: it looks like a corrected copy of one that you have. To use the file’s version, delete yours and import again.',
    notice_other:
      '{{count, number}} rounds are skipped: they look like corrected copies of ones that you have. To use the file’s versions, delete yours or undo their import, then import again.',
    storedTotal: 'Yours has {{total}} points',
    include_one: 'It is a different round',
    include_other: 'They are different rounds',
  },
  entities: {
    profile: 'Profile',
    bowSetup: 'Setups',
    garageSettings: 'Default setup',
    sightMark: 'Sight marks',
    tuningLog: 'Tuning steps',
    round: 'Rounds',
    end: 'Ends',
    goal: 'Goals',
    arrowLog: 'Logs of unscored arrows',
    journalEntry: 'Journal entries',
    routine: 'Routines',
    programmeSession: 'Target panic sessions',
    plan: 'Training plans',
    planSession: 'Plan sessions',
  } satisfies Record<EntityName, string>,
  lineErrors: {
    title: 'Lines that could not be read',
    count_one:
      '{{count, number}} line could not be read and is left out. To include it, correct the file before you import.',
    count_other:
      '{{count, number}} lines could not be read and are left out. To include them, correct the file before you import.',
    line: 'Line {{line, number}}',
    unlisted: 'And {{count, number}} more',
    blank: 'An empty cell',
    quoted: '“{{value}}”',
    causes: {
      date: '{{value}} is not a date. Write it like 2026-03-14.',
      distance: '{{value}} is not a distance. Write it like 18 m or 20 yd.',
      face: '{{value}} is not a face size. Write it like 40 cm.',
      score: '{{value}} is not an arrow score. Use X, M or 0 to 11.',
      scoringSystem:
        '{{value}} does not fit the scoring of this round. Correct it, or write 10-zone, 11-zone or 3D in a column named Scoring.',
      ambiguousTotal:
        '{{value}} could be an arrow or the end’s total. Give each arrow a column, named 1, 2, 3 and so on.',
      position: '{{value}} is not a position on the face.',
      endNumber: '{{value}} is not the number of an end or an arrow.',
      columnCount: 'Its cells do not line up with the header.',
      noArrows: 'It has no arrow scores. Each arrow needs its own score.',
      record: 'This record is incomplete or was changed after the export.',
    } satisfies Record<LineError['cause'], string>,
  },
  failures: {
    tooLarge: TOO_LARGE,
    tooManyLines:
      'That file has over two million lines. Split it and import each part.',
    undecodable: `The text in that file cannot be read. ${SAVE_AS_CSV}`,
    unknownColumns:
      'No header row was found. A spreadsheet needs columns named Date and Distance, then 1, 2, 3 and so on for the arrows. A MyTargets file must keep its columns in order.',
    unclosedQuote:
      'A quotation mark on line {{line, number}} is never closed. Remove it and try again.',
    noScores: 'There are no scores in that file.',
    severalArchers:
      'Line {{line, number}} names a second archer. Keep only your own rows and try again. If those are names of rounds, head the column Round.',
    ambiguousDates:
      'Line {{line, number}} has the date {{value}}, which can be read in two ways.',
    ambiguousTens:
      'Line {{line, number}} starts an indoor compound round without an X. Your answer sets the handicap of all such rounds. Their totals stay the same.',
    unknownArchive: `That is not a CSV file or a Nockline export. Is it a spreadsheet? ${SAVE_AS_CSV}`,
    damagedArchive:
      'That zip file is damaged or incomplete. Copy or export it again.',
    newerVersion:
      'That export comes from a newer version of Nockline, and cannot be read yet.',
    interrupted: 'That was interrupted, and your account is unchanged.',
  } satisfies Record<ImportFailure['cause'], string>,
  dateOrder: {
    title: 'Day or month first?',
    dayFirst: 'Day first, like 31/12',
    monthFirst: 'Month first, like 12/31',
  },
  tenRing: {
    title: 'Which ring scored 10?',
    inner: 'Only the inner ten',
    whole: 'The whole ten ring',
  },
  undo: {
    action: 'Undo import',
    title: 'Undo this import?',
    message:
      'What it added is removed from all your phones. Anything that you have changed since is kept.',
    done: 'This import was undone.',
    kept_one:
      'This import was undone. {{count, number}} item that you had changed or used was kept.',
    kept_other:
      'This import was undone. {{count, number}} items that you had changed or used were kept.',
  },
  export: {
    title: 'Export your data',
    subtitle: 'Everything in one zip file',
    action: 'Export and share',
    preparing: 'Packing your records',
    unsynced:
      'Some changes on this phone were not accepted by your account, and are not in the export.',
    fileName: 'Nockline-{{date}}.zip',
    contents: {
      arrows: {
        title: 'Every arrow',
        detail: 'As a CSV file that opens in any spreadsheet.',
      },
      records: {
        title: 'Every record',
        detail:
          'Rounds, equipment, journal, plans, reports, matches and messages, as JSON.',
      },
      backup: {
        title: 'A backup that restores',
        detail:
          'Import the zip into any account to get back your rounds, equipment, journal and plans.',
      },
      videos: {
        title: 'Videos are separate',
        detail: 'Save each one from its form report.',
      },
    },
  },
  scorecard: {
    title: 'Scorecard',
    open: 'Share scorecard',
    action: 'Share picture',
    label: 'Scorecard of {{title}}, total {{total}}',
    fileName: 'Nockline-scorecard-{{date}}.png',
  },
};
