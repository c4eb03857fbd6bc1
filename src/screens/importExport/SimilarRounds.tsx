import { useTranslation } from 'react-i18next';
import type { ImportSummary } from '../../../core/protocol/imports';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PreviewRoundRow } from './PreviewRoundRow';

interface Props {
  summary: ImportSummary;
  /** Absent once the import is confirmed. */
  onInclude?(): unknown;
}

/** The rounds that are skipped because they may be corrections of rounds in the account. */
export function SimilarRounds({ summary, onInclude }: Props) {
  const { t } = useTranslation();
  const { similarRoundCount: count, similarRounds } = summary;
  if (count === 0) return null;
  return (
    <>
      <Notice
        tone="warning"
        message={t('importExport.similarRounds.notice', { count })}
      />
      {similarRounds.map(round => (
        <PreviewRoundRow key={round.id} round={round} />
      ))}
      {onInclude && (
        <Button
          variant="secondary"
          label={t('importExport.similarRounds.include', { count })}
          onPress={onInclude}
        />
      )}
    </>
  );
}
