import { z } from 'zod';
import { moveToCalendarDate, toCalendarDate } from '../../../core/calendarDate';
import {
  roundFieldsSchema,
  type InputMode,
  type Round,
  type RoundType,
} from '../../../core/protocol/entities/round';
import { useForm } from '../../components/form/useForm';
import { useAccount, useProfile } from '../../data/contexts';
import { startRound } from '../../data/rounds/roundActions';
import { useAppNavigation } from '../../navigation/hooks';
import { usePlatform } from '../../platform/PlatformContext';
import { createRoundContextSchema } from '../rounds/roundContextSchema';
import {
  getFormatSchema,
  getInitialFormatValues,
  type FormatValues,
} from './formatValues';

export interface RoundSetupValues extends FormatValues {
  input: InputMode;
  isIndoor: boolean;
  setupId: string | null;
  date: string;
}

export function useRoundSetup(lastRound: Round | null) {
  const { store } = useAccount();
  const { clock } = usePlatform();
  const profile = useProfile();
  const navigation = useAppNavigation();

  const form = useForm({
    schema: (values: RoundSetupValues) =>
      z.intersection(
        getFormatSchema(values),
        createRoundContextSchema(clock.getNow()).extend({
          input: roundFieldsSchema.shape.input,
        }),
      ),
    initialValues: {
      ...getInitialFormatValues(profile, lastRound),
      input: lastRound?.input ?? 'face',
      isIndoor: lastRound?.isIndoor ?? true,
      setupId: lastRound?.setupId ?? null,
      date: toCalendarDate(clock.getNow()),
    },
    async onSubmit({ date, ...settings }) {
      const startedAt = moveToCalendarDate(clock.getNow(), date);
      navigation.replace('Scoring', {
        roundId: await startRound(store, settings, startedAt),
      });
    },
  });

  function selectRoundType(roundType: RoundType) {
    const isIndoor =
      roundType === 'custom' ? form.values.isIndoor : roundType === 'indoor18';
    form.changeValues({ roundType, isIndoor });
  }

  const format = getFormatSchema(form.values).safeParse(form.values).data;
  return { form, format, selectRoundType };
}
