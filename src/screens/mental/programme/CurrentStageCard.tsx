import { useTranslation } from 'react-i18next';
import {
  CONTROLLED_SESSIONS_TO_ADVANCE,
  PROGRAMME_STAGES,
  type ProgrammeStage,
} from '../../../../core/mental/programme';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { useProfile } from '../../../data/contexts';
import { formatInstruction } from '../../../format/instructions';

interface Props {
  stage: ProgrammeStage;
  controlledCount: number;
}

export function CurrentStageCard({ stage, controlledCount }: Props) {
  const { t } = useTranslation();
  const { bowType, units } = useProfile();
  const progressText = t('mental.programme.streak', {
    number: controlledCount,
    total: CONTROLLED_SESSIONS_TO_ADVANCE,
  });
  return (
    <Card>
      <AppText variant="chip" color="accent">
        {t('mental.programme.stageNumber', {
          number: PROGRAMME_STAGES.indexOf(stage) + 1,
          total: PROGRAMME_STAGES.length,
        })}
      </AppText>
      <AppText role="heading" variant="title">
        {t(`mental.programme.stages.${stage}.name`)}
      </AppText>
      <ProgressBar
        label={progressText}
        fraction={controlledCount / CONTROLLED_SESSIONS_TO_ADVANCE}
      />
      <AppText variant="caption" color="mutedText">
        {progressText}
      </AppText>
      <AppText>
        {formatInstruction(t(`mental.programme.stages.${stage}.task`), units)}
      </AppText>
      <AppText>{t(`mental.programme.bowTips.${bowType}`)}</AppText>
      <AppText variant="button">{t('mental.programme.testHeading')}</AppText>
      <AppText>
        {formatInstruction(t(`mental.programme.stages.${stage}.test`), units)}
      </AppText>
    </Card>
  );
}
