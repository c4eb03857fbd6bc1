import {
  profileFieldsSchema,
  type UnitSystem,
} from '../../../core/protocol/entities/profile';
import { useForm } from '../../components/form/useForm';
import { useAccount } from '../../data/contexts';
import type { ArcherValues } from './ArcherFields';

const INITIAL_VALUES: ArcherValues & { units: UnitSystem } = {
  name: '',
  bowType: null,
  level: null,
  handedness: null,
  units: 'metric',
};

export function useOnboarding() {
  const { accountId, store } = useAccount();
  return useForm({
    schema: profileFieldsSchema.omit({ role: true }),
    initialValues: INITIAL_VALUES,
    onSubmit: archer =>
      store.createRecord('profile', { ...archer, role: 'archer' }, accountId),
  });
}
