import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import type { BowSetup } from '../../../../core/protocol/entities/garage';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SwitchField } from '../../../components/form/SwitchField';
import { MenuButton } from '../../../components/MenuButton';
import { Screen } from '../../../components/Screen';
import { StatsLine } from '../../../components/StatsLine';
import { BowPicture } from '../drawings/BowPicture';
import { SetupLoader } from '../SetupLoader';
import { ToolLinks } from '../ToolLinks';
import { SetupSpecification } from './SetupSpecification';
import { useSetupActions } from './useSetupActions';
import { useUsageText } from './useUsageText';

export function SetupScreen() {
  const { t } = useTranslation();
  const title = t('garage.setup.title');
  return (
    <SetupLoader title={title}>
      {({ setup, defaultSetupId }) =>
        setup ? (
          <SetupDetails setup={setup} isDefault={setup.id === defaultSetupId} />
        ) : (
          <Screen title={title}>
            <EmptyState
              icon={SearchX}
              title={t('garage.setup.missingTitle')}
              message={t('garage.setup.missingMessage')}
            />
          </Screen>
        )
      }
    </SetupLoader>
  );
}

interface Props {
  setup: BowSetup;
  isDefault: boolean;
}

function SetupDetails({ setup, isDefault }: Props) {
  const { t } = useTranslation();
  const { editSetup, setIsDefault, openMenu } = useSetupActions(setup);
  const usageText = useUsageText(setup.id);
  return (
    <Screen
      title={setup.name}
      headerActions={<MenuButton onPress={openMenu} />}
      footer={
        <Button
          variant="secondary"
          label={t('garage.setup.editTitle')}
          onPress={editSetup}
        />
      }
    >
      <BowPicture setup={setup} />
      <StatsLine parts={[t(`common.bowTypes.${setup.bowType}`), usageText]} />
      <SwitchField
        label={t('garage.setup.defaultSwitch')}
        hint={t('garage.setup.defaultHint')}
        value={isDefault}
        onChange={setIsDefault}
      />
      <SetupSpecification setup={setup} />
      <ToolLinks setupId={setup.id} />
    </Screen>
  );
}
