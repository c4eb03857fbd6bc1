import { useState } from 'react';
import {
  diagnoseTuning,
  type ReleaseType,
  type TuningObservation,
} from '../../../../core/equipment';
import type {
  BowSetup,
  TuningMethod,
} from '../../../../core/protocol/entities/garage';
import { useProfile } from '../../../data/contexts';
import { useSetupValues } from '../useSetupDraft';

/** Handedness starts from the profile, and the release type from `setup`. */
export function useTuningDiagnosis(
  method: TuningMethod,
  setup: BowSetup | null,
) {
  const profile = useProfile();
  const { bowType, hasFingerRelease } = useSetupValues(setup);
  const [observation, setObservation] = useState<TuningObservation | null>(
    null,
  );
  const [handedness, setHandedness] = useState(profile.handedness);
  const [releaseType, setReleaseType] = useState<ReleaseType>(
    bowType === 'compound' && !hasFingerRelease ? 'releaseAid' : 'fingers',
  );

  return {
    bowType,
    observation,
    setObservation,
    handednessProps: { value: handedness, onChange: setHandedness },
    releaseTypeProps: { value: releaseType, onChange: setReleaseType },
    findings:
      observation &&
      diagnoseTuning({
        ...observation,
        method,
        bowType,
        handedness,
        releaseType,
      }),
  };
}
