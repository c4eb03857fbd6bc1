import Crosshair from 'lucide-react-native/icons/crosshair';
import Target from 'lucide-react-native/icons/target';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import type { CoachReportBody } from '../../../../core/protocol/coachReports';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useAppNavigation } from '../../../navigation/hooks';

const ACTIONS = {
  rounds: { icon: Target, route: 'RoundSetup' },
  plottedArrows: { icon: Crosshair, route: 'RoundSetup' },
  formReport: { icon: Video, route: 'FormCapture' },
} as const;

interface Props {
  kinds: CoachReportBody['missingEvidence'];
}

export function MissingEvidenceList({ kinds }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (kinds.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('training.coach.missingEvidence.title')} />
      {kinds.map(kind => (
        <ListRow
          key={kind}
          icon={ACTIONS[kind].icon}
          title={t(`training.coach.missingEvidence.${kind}.title`)}
          subtitle={t(`training.coach.missingEvidence.${kind}.message`)}
          onPress={() => navigation.navigate(ACTIONS[kind].route)}
        />
      ))}
    </>
  );
}
