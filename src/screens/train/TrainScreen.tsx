import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { AcademySection } from '../academy/AcademySection';
import { AssignedDrills } from '../academy/assignments/AssignedDrills';
import { FormAnalysisSection } from '../formAnalysis/FormAnalysisSection';
import { MentalSection } from '../mental/MentalSection';
import { TrainingSection } from '../training/TrainingSection';

export function TrainScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('train.title')}>
      <AssignedDrills />
      <FormAnalysisSection />
      <TrainingSection />
      <MentalSection />
      <AcademySection />
    </Screen>
  );
}
