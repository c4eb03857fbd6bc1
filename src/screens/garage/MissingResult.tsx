import { useTranslation } from 'react-i18next';
import type { MeasurementName } from '../../../core/protocol/entities/garage';
import { StatsLine } from '../../components/StatsLine';
import { ResultSummary } from './ResultSummary';

interface Props {
  /** Asks for the required fields. */
  prompt: string;
  /** Replaces `prompt`, because the field's own error may be out of view. */
  invalidName: MeasurementName | undefined;
}

export function MissingResult({ prompt, invalidName }: Props) {
  const { t } = useTranslation();
  const message = invalidName
    ? t('garage.invalidField', { field: t(`garage.fields.${invalidName}`) })
    : prompt;
  return (
    <ResultSummary>
      <StatsLine parts={[message]} />
    </ResultSummary>
  );
}
