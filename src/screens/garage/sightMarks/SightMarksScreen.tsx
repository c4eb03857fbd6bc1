import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenLoader } from '../../../components/ScreenLoader';
import { createSightMarksQuery } from '../../../data/garage/sightMarkQueries';
import { AddSetupButton } from '../AddSetupButton';
import { SetupLoader } from '../SetupLoader';
import { SetupSelector } from '../SetupSelector';
import { SightMarkList } from './SightMarkList';
import { SightPicture } from './SightPicture';

export function SightMarksScreen() {
  const { t } = useTranslation();
  const title = t('garage.tools.sightMarks.title');
  return (
    <SetupLoader title={title}>
      {selection => {
        const setupId = selection.setup?.id;
        const selector = <SetupSelector {...selection} isRequired />;
        return setupId ? (
          <ScreenLoader title={title} query={createSightMarksQuery(setupId)}>
            {marks => (
              <SightMarkList
                // Remounting selects the unit of the newest mark.
                key={marks.at(-1)?.distanceUnit}
                setupId={setupId}
                marks={marks}
                selector={selection.setups.length > 1 && selector}
              />
            )}
          </ScreenLoader>
        ) : (
          <Screen title={title} footer={<AddSetupButton />}>
            <SightPicture />
            {selector}
            <EmptyState
              title={t('garage.sightMarks.needsSetup')}
              message={t('garage.empty.message')}
            />
          </Screen>
        );
      }}
    </SetupLoader>
  );
}
