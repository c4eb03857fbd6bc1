import { useTranslation } from 'react-i18next';
import type { TuningFinding } from '../../../../core/equipment';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { NumberedSteps } from '../../../components/NumberedSteps';

export function Diagnosis({ findings }: { findings: TuningFinding[] }) {
  const { t } = useTranslation();
  if (findings.length === 0)
    return <Notice tone="success" message={t('garage.tuning.tuned')} />;
  const firstCaption = t(
    findings.length > 1
      ? 'garage.tuning.fixFirst'
      : 'garage.tuning.likelyCause',
  );
  return (
    <>
      {findings.map(({ cause, adjustments }, findingIndex) => (
        <Card key={cause}>
          <AppText variant="chip" color="accent">
            {findingIndex === 0 ? firstCaption : t('garage.tuning.fixSecond')}
          </AppText>
          <AppText role="heading" variant="heading">
            {t(`garage.tuning.causes.${cause}`)}
          </AppText>
          <NumberedSteps
            steps={adjustments.map(adjustment =>
              t(`garage.tuning.adjustments.${adjustment}`),
            )}
          />
        </Card>
      ))}
      <AppText variant="caption" color="mutedText" isCentered>
        {t('garage.tuning.oneAtATime')}
      </AppText>
    </>
  );
}
