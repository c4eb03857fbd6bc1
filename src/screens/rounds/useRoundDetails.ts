import { moveToCalendarDate, toCalendarDate } from '../../../core/calendarDate';
import {
  roundFieldsSchema,
  type Round,
} from '../../../core/protocol/entities/round';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useForm } from '../../components/form/useForm';
import { useAccount } from '../../data/contexts';
import { useAppNavigation } from '../../navigation/hooks';
import { usePlatform } from '../../platform/PlatformContext';
import { createRoundContextSchema } from './roundContextSchema';

export function useRoundDetails(round: Round) {
  const { store } = useAccount();
  const { clock } = usePlatform();
  const navigation = useAppNavigation();
  const { isIndoor, setupId, notes } = round;
  const startedAt = new Date(round.startedAt);

  const form = useForm({
    schema: createRoundContextSchema(clock.getNow()).extend({
      notes: roundFieldsSchema.shape.notes,
    }),
    initialValues: {
      isIndoor,
      setupId,
      notes,
      date: toCalendarDate(startedAt),
    },
    async onSubmit(_details, { date, ...changedFields }) {
      await store.updateRecord('round', round, {
        ...changedFields,
        ...(date && {
          startedAt: moveToCalendarDate(startedAt, date).toISOString(),
        }),
      });
      navigation.goBack();
    },
  });
  useDiscardGuard(form.hasUnsavedChanges);
  return form;
}
