import { useTranslation } from 'react-i18next';
import { isTransientFailure } from '../../../../core/formAnalysis';
import { Button } from '../../../components/Button';
import type { DisplayedSession } from '../../../data/formAnalysis/useLocalUploads';

interface Props {
  session: DisplayedSession;
  onRetry(): Promise<void>;
  onFilmAgain(): void;
}

/** The owner's actions on a session that has no report. */
export function StatusActions({ session, onRetry, onFilmAgain }: Props) {
  const { t } = useTranslation();
  const { failureReason, localUpload } = session;
  const needsNewClip = failureReason && !isTransientFailure(failureReason);
  return (
    <>
      {(failureReason ?? localUpload?.errorCode) && (
        <Button
          variant={needsNewClip ? 'secondary' : 'primary'}
          label={t('common.retry')}
          onPress={onRetry}
        />
      )}
      <Button
        variant={needsNewClip ? 'primary' : 'secondary'}
        label={t('formAnalysis.status.filmAgain')}
        onPress={onFilmAgain}
      />
    </>
  );
}
