import { useForm } from '../../components/form/useForm';
import { useAccount } from '../../data/contexts';
import { archerSchema, type ArcherValues } from './ArcherFields';

const INITIAL_VALUES: ArcherValues = {
  name: '',
  bowType: null,
  level: null,
  handedness: null,
};

export function useOnboarding() {
  const { accountId, store } = useAccount();
  return useForm({
    schema: archerSchema,
    initialValues: INITIAL_VALUES,
    onSubmit: archer =>
      store.createRecord(
        'profile',
        { ...archer, role: 'archer', units: 'metric' },
        accountId,
      ),
  });
}
