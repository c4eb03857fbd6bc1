import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { PROGRAMME_STAGES } from '../../../../core/mental/programme';
import type { ProgrammeSession } from '../../../../core/protocol/entities/mental';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EqualColumns } from '../../../components/EqualColumns';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenLoader } from '../../../components/ScreenLoader';
import { SectionHeader } from '../../../components/SectionHeader';
import { programmeSessionsQuery } from '../../../data/mental/mentalQueries';
import { CurrentStageCard } from './CurrentStageCard';
import { useProgramme } from './useProgramme';

const STATUS_ICONS = {
  done: CircleCheck,
  current: CircleDot,
  upcoming: Circle,
};

function getStageStatus(index: number, currentIndex: number) {
  if (index === currentIndex) return 'current';
  return index < currentIndex ? 'done' : 'upcoming';
}

export function ProgrammeScreen() {
  const { t } = useTranslation();
  return (
    <ScreenLoader
      title={t('mental.programme.title')}
      query={programmeSessionsQuery}
    >
      {sessions => <Programme sessions={sessions} />}
    </ScreenLoader>
  );
}

interface Props {
  sessions: ProgrammeSession[];
}

function Programme({ sessions }: Props) {
  const { t } = useTranslation();
  const { progress, logSession, restartProgramme } = useProgramme(sessions);
  const { stage, stageIndex, controlledCount } = progress;

  return (
    <Screen
      title={t('mental.programme.title')}
      headerActions={
        sessions.length > 0 && (
          <IconButton
            icon={RotateCcw}
            label={t('mental.programme.restart')}
            onPress={restartProgramme}
          />
        )
      }
      footer={
        stage && (
          <>
            <AppText variant="caption" color="mutedText" isCentered>
              {t('mental.programme.logPrompt')}
            </AppText>
            <EqualColumns>
              <Button
                variant="secondary"
                label={t('mental.programme.logSetback')}
                onPress={() => logSession(false)}
              />
              <Button
                label={t('mental.programme.logControlled')}
                onPress={() => logSession(true)}
              />
            </EqualColumns>
          </>
        )
      }
    >
      {stage ? (
        <CurrentStageCard stage={stage} controlledCount={controlledCount} />
      ) : (
        <Notice tone="success" message={t('mental.programme.complete')} />
      )}
      <SectionHeader title={t('mental.programme.stagesHeading')} />
      <AppText variant="caption" color="mutedText">
        {t('mental.programme.rules')}
      </AppText>
      {PROGRAMME_STAGES.map((listedStage, index) => {
        const status = getStageStatus(index, stageIndex);
        return (
          <ListRow
            key={listedStage}
            icon={STATUS_ICONS[status]}
            title={t(`mental.programme.stages.${listedStage}.name`)}
            subtitle={t(`mental.programme.statuses.${status}`)}
          />
        );
      })}
    </Screen>
  );
}
