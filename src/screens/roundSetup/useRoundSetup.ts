import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { moveToCalendarDate, toCalendarDate } from '../../../core/calendarDate';
import {
  roundFieldsSchema,
  type InputMode,
  type Round,
  type RoundType,
} from '../../../core/protocol/entities/round';
import { findCatalogueRound } from '../../../core/scoring';
import { useForm } from '../../components/form/useForm';
import { useAccount, useProfile } from '../../data/contexts';
import { defaultSetupQuery } from '../../data/garage/setupQueries';
import { startRound } from '../../data/rounds/roundActions';
import { latestRoundsQuery } from '../../data/rounds/roundQueries';
import type { LocalQuery } from '../../data/useLocalQuery';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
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

export interface RoundSetupDefaults {
  latestRounds: Round[];
  setupId: string | null;
}

export const roundSetupDefaultsQuery: LocalQuery<RoundSetupDefaults> = {
  key: ['roundSetupDefaults'],
  entities: [...latestRoundsQuery.entities, ...defaultSetupQuery.entities],
  async readData(records) {
    const [latestRounds, defaultSetup] = await Promise.all([
      latestRoundsQuery.readData(records),
      defaultSetupQuery.readData(records),
    ]);
    return {
      latestRounds,
      setupId: defaultSetup?.id ?? latestRounds[0]?.setupId ?? null,
    };
  },
};

export function useRoundSetup({ latestRounds, setupId }: RoundSetupDefaults) {
  const { store } = useAccount();
  const { clock } = usePlatform();
  const profile = useProfile();
  const navigation = useAppNavigation();
  const [lastRound] = latestRounds;

  const form = useForm({
    schema: (values: RoundSetupValues) =>
      z.intersection(
        getFormatSchema(values),
        createRoundContextSchema(clock.getNow()).extend({
          input: roundFieldsSchema.shape.input,
        }),
      ),
    initialValues: {
      ...getInitialFormatValues(profile, latestRounds),
      input: lastRound?.input ?? 'face',
      isIndoor: lastRound?.isIndoor ?? true,
      setupId,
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
    form.changeValues({ roundType, isIndoor, catalogueFormatId: null });
  }

  const pickedRound = findCatalogueRound(
    useRouteParams<'RoundSetup'>()?.catalogueFormatId ?? null,
  );
  const changeValues = useEffectEvent(form.changeValues);
  useEffect(() => {
    if (!pickedRound) return;
    const { roundType, formatId, isIndoor } = pickedRound;
    changeValues({ roundType, isIndoor, catalogueFormatId: formatId });
    // Cleared, so that picking the same round again is also a change.
    navigation.setParams({ catalogueFormatId: undefined });
  }, [navigation, pickedRound]);

  const format = getFormatSchema(form.values).safeParse(form.values).data;
  return {
    form,
    format,
    selectRoundType,
    openCatalogue: () => navigation.navigate('RoundCatalogue'),
  };
}
