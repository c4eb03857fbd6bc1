import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/form/SelectField';
import { useAppNavigation } from '../../navigation/hooks';
import type { SetupSelection } from './SetupLoader';

interface Props extends SetupSelection {
  /** Omits the "No setup" option. */
  isRequired?: boolean;
}

/** Changes the route's `setupId`. Renders nothing in an empty garage. */
export function SetupSelector({ setup, setups, isRequired }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (setups.length === 0) return null;
  const setupIds = setups.map(({ id }) => id);
  return (
    <SelectField
      label={t('garage.selector.label')}
      options={isRequired ? setupIds : [...setupIds, null]}
      value={setup?.id ?? null}
      getOptionLabel={setupId =>
        setups.find(({ id }) => id === setupId)?.name ??
        t('garage.selector.none')
      }
      onChange={setupId => navigation.setParams({ setupId })}
    />
  );
}
