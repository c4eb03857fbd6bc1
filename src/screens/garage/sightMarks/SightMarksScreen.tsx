import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenLoader } from '../../../components/ScreenLoader';
import { useProfile } from '../../../data/contexts';
import { createSightMarksQuery } from '../../../data/garage/sightMarkQueries';
import { AddSetupButton } from '../AddSetupButton';
import { SetupLoader } from '../SetupLoader';
import { SetupSelector } from '../SetupSelector';
import { MarkPicture } from './MarkPicture';
import { SightMarkList } from './SightMarkList';

export function SightMarksScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const title = t('garage.tools.sightMarks.title');
  return (
    <SetupLoader title={title}>
      {selection => {
        const setupId = selection.setup?.id;
        const { bowType } = selection.setup ?? profile;
        const selector = <SetupSelector {...selection} isRequired />;
        return setupId ? (
          <ScreenLoader title={title} query={createSightMarksQuery(setupId)}>
            {marks => (
              <SightMarkList
                // Remounting selects the unit of the newest mark.
                key={marks.at(-1)?.distanceUnit}
                setupId={setupId}
                bowType={bowType}
                marks={marks}
                selector={selection.setups.length > 1 && selector}
              />
            )}
          </ScreenLoader>
        ) : (
          <Screen title={title} footer={<AddSetupButton />}>
            <MarkPicture bowType={bowType} />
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
