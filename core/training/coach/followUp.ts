import type { CoachTarget, FollowUp } from '../../protocol/coachReports';
import { filterEvidenceAfter, type Evidence } from './evidence';
import { measurePriority } from './measurePriority';

/** For a one-sided test at the 5% level. */
const CRITICAL_Z_SCORE = 1.645;

/** Measures the priority of `target` again, on the records that followed it. */
export function evaluateTarget(
  evidence: Evidence,
  target: CoachTarget,
): FollowUp {
  const measurement = measurePriority(
    filterEvidenceAfter(evidence, target.setAt),
    target.priority,
  );
  if (!measurement)
    return { target, outcome: 'unmeasured', currentValue: null };

  const { value: currentValue, standardError } = measurement;
  const direction = Math.sign(target.targetValue - target.initialValue);
  const progress = direction * (currentValue - target.initialValue);
  const marginOfError =
    CRITICAL_Z_SCORE * Math.hypot(standardError, target.initialStandardError);
  if (Math.abs(progress) <= marginOfError)
    return { target, outcome: 'unchanged', currentValue };
  if (progress < 0) return { target, outcome: 'worse', currentValue };
  const isReached = direction * (currentValue - target.targetValue) >= 0;
  return { target, outcome: isReached ? 'reached' : 'improved', currentValue };
}

/** Evaluates the target of `followUp` again, unless it was reached or its records have expired. */
export function refreshFollowUp(
  evidence: Evidence,
  followUp: FollowUp,
): FollowUp {
  if (followUp.outcome === 'reached') return followUp;
  const refreshed = evaluateTarget(evidence, followUp.target);
  return refreshed.outcome === 'unmeasured' ? followUp : refreshed;
}
