import {
  createEvidence,
  simulateDailyRounds,
} from '../../../dev/demo/simulateEvidence';
import { createRandomGenerator } from '../../random';
import { buildCoachReport } from '../coach/coachReport';

export const REPORT_TIME = '2027-02-01T12:00:00.000Z';

export function simulateRounds(options = {}, seed = 1) {
  return simulateDailyRounds(createRandomGenerator(seed), {
    lastStartedAt: new Date('2027-01-30'),
    ...options,
  });
}

export function buildReport(rounds, otherEvidence = {}) {
  return buildCoachReport(
    { ...createEvidence(rounds), ...otherEvidence },
    null,
    REPORT_TIME,
  );
}

export const listPriorities = report =>
  report.findings.map(finding => finding.priority);
