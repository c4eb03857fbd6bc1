import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../../core/calendarDate';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { SelectField } from '../../components/form/SelectField';
import type { FieldBinding } from '../../components/form/useForm';
import { setupListQuery } from '../../data/garage/setupQueries';
import { useLocalQuery } from '../../data/useLocalQuery';
import { usePlatform } from '../../platform/PlatformContext';

const LOCATIONS = ['indoor', 'outdoor'] as const;

interface Props {
  isIndoor: FieldBinding<boolean>;
  setupId: FieldBinding<string | null>;
  date: FieldBinding<string>;
}

/** Where, when and with which bow a round is shot. */
export function RoundContextFields({ isIndoor, setupId, date }: Props) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { data: setups = [] } = useLocalQuery(setupListQuery);
  const findSetup = (id: string | null) =>
    setups.find(setup => setup.id === id);

  return (
    <>
      <ChoiceField
        label={t('rounds.setup.location')}
        options={LOCATIONS}
        value={isIndoor.value ? 'indoor' : 'outdoor'}
        getOptionLabel={location => t(`rounds.locations.${location}`)}
        onChange={location => isIndoor.onChange(location === 'indoor')}
      />
      <SelectField
        {...setupId}
        value={findSetup(setupId.value)?.id ?? null}
        label={t('rounds.setup.bowSetup')}
        hint={setups.length === 0 ? t('rounds.setup.bowSetupHint') : undefined}
        options={[null, ...setups.map(setup => setup.id)]}
        getOptionLabel={id => findSetup(id)?.name ?? t('rounds.setup.noSetup')}
      />
      <DateField
        {...date}
        label={t('rounds.setup.date')}
        hint={t('rounds.setup.dateHint')}
        maximumDate={toCalendarDate(clock.getNow())}
      />
    </>
  );
}
