import { useTranslation } from 'react-i18next';
import type { TuningMethod } from '../../../../core/protocol/entities/garage';
import type { BowType } from '../../../../core/protocol/entities/profile';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { QueryContent } from '../../../components/QueryContent';
import { StatsLine } from '../../../components/StatsLine';
import { createTuningLogsQuery } from '../../../data/garage/tuningLogs';
import { useLocalQuery } from '../../../data/useLocalQuery';
import { AddSetupButton } from '../AddSetupButton';
import { StepCard } from './StepCard';

/** Logs store a step's index, so a new step must be appended. */
const STEP_NAMES = {
  paper: [
    'prepare',
    'hangPaper',
    'shootPaper',
    'fixVertical',
    'fixHorizontal',
    'confirmPaper',
    'record',
  ],
  bareShaft: [
    'prepare',
    'stripShafts',
    'shootGroup',
    'fixVertical',
    'fixHorizontal',
    'confirmGroup',
    'record',
  ],
} as const;

interface GuideProps {
  method: TuningMethod;
  bowType: BowType;
}

function useStepTexts(method: TuningMethod, bowType: BowType) {
  const { t } = useTranslation();
  return STEP_NAMES[method].map((name, index) => ({
    title: t('garage.tuning.stepTitle', {
      stepNumber: index + 1,
      title: t(`garage.tuning.steps.${name}.title`),
    }),
    text:
      name === 'prepare'
        ? t('garage.tuning.steps.prepare.text', { context: bowType })
        : t(`garage.tuning.steps.${name}.text`),
  }));
}

/** The steps when no setup is selected. */
export function ReadOnlySteps({ method, bowType }: GuideProps) {
  const { t } = useTranslation();
  const steps = useStepTexts(method, bowType);
  return (
    <>
      {steps.map(({ title, text }) => (
        <Card key={title} title={title}>
          <AppText color="mutedText">{text}</AppText>
        </Card>
      ))}
      <Notice tone="info" message={t('garage.tuning.needsSetup')}>
        <AddSetupButton />
      </Notice>
    </>
  );
}

interface Props extends GuideProps {
  setupId: string;
}

export function StepChecklist({ setupId, method, bowType }: Props) {
  const { t } = useTranslation();
  const steps = useStepTexts(method, bowType);
  const query = useLocalQuery(createTuningLogsQuery(setupId, method));
  const doneCount = query.data?.filter(log => log.done).length ?? 0;
  const progress = t('garage.tuning.progress', {
    doneCount,
    stepCount: steps.length,
  });
  return (
    <QueryContent query={query}>
      {logs => (
        <>
          <ProgressBar
            label={progress}
            fraction={doneCount / steps.length}
            color="success"
          />
          <StatsLine parts={[progress]} />
          {steps.map((step, stepIndex) => (
            <StepCard
              key={`${setupId}:${method}:${stepIndex}`}
              {...step}
              stepKey={{ setupId, method, stepIndex }}
              log={logs.find(log => log.stepIndex === stepIndex)}
            />
          ))}
        </>
      )}
    </QueryContent>
  );
}
