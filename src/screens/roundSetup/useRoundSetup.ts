import { isEqual } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { moveToCalendarDate, toCalendarDate } from '../../../core/calendarDate';
import {
  roundFieldsSchema,
  type InputMode,
  type RoundType,
} from '../../../core/protocol/entities/round';
import { findCatalogueRound } from '../../../core/scoring';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useForm } from '../../components/form/useForm';
import { useAccount, useProfile } from '../../data/contexts';
import { garageQuery } from '../../data/garage/setupQueries';
import { startRound } from '../../data/rounds/roundActions';
import { createRoundHistoryQuery } from '../../data/rounds/roundQueries';
import type { LocalQuery } from '../../data/useLocalQuery';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import { usePlatform } from '../../platform/PlatformContext';
import { createRoundContextSchema } from '../rounds/roundContextSchema';
import {
  getBowOptions,
  getInitialFormatValues,
  type RoundSetupDefaults,
} from './formatDefaults';
import { getFormatSchema, type FormatValues } from './formatValues';

export interface RoundSetupValues extends FormatValues {
  input: InputMode;
  isIndoor: boolean;
  setupId: string | null;
  date: string;
}

/** Enough that the options of an indoor season survive the outdoor one. */
const REMEMBERED_ROUND_COUNT = 200;

export const roundSetupDefaultsQuery: LocalQuery<RoundSetupDefaults> = {
  key: ['roundSetupDefaults'],
  entities: ['round', ...garageQuery.entities],
  async readData(records) {
    const [{ rounds }, { setups, defaultSetupId }] = await Promise.all([
      createRoundHistoryQuery(REMEMBERED_ROUND_COUNT).readData(records),
      garageQuery.readData(records),
    ]);
    return {
      rounds,
      setups,
      setupId: defaultSetupId ?? rounds[0]?.setupId ?? null,
    };
  },
};

export function useRoundSetup(defaults: RoundSetupDefaults) {
  const { store } = useAccount();
  const { clock } = usePlatform();
  const profile = useProfile();
  const navigation = useAppNavigation();
  const [lastRound] = defaults.rounds;

  const form = useForm({
    schema: (values: RoundSetupValues) =>
      z.intersection(
        getFormatSchema(values),
        createRoundContextSchema(clock.getNow()).extend({
          input: roundFieldsSchema.shape.input,
        }),
      ),
    initialValues: {
      ...getInitialFormatValues(profile, defaults),
      input: lastRound?.input ?? 'face',
      isIndoor: lastRound?.isIndoor ?? true,
      setupId: defaults.setupId,
      date: toCalendarDate(clock.getNow()),
    },
    async onSubmit({ date, ...settings }) {
      const startedAt = moveToCalendarDate(clock.getNow(), date);
      navigation.replace('Scoring', {
        roundId: await startRound(store, settings, startedAt),
      });
    },
  });

  useDiscardGuard(
    form.hasUnsavedChanges &&
      form.values.roundType === 'custom' &&
      form.values.catalogueFormatId === null,
  );

  /** Also applies the new bow's options, unless the archer has changed the previous bow's. */
  function selectSetup(setupId: string | null) {
    const getOptions = (id: string | null) =>
      getBowOptions(profile, { ...defaults, setupId: id });
    const { isInnerTen, wa720FormatId } = form.values;
    const isPristine = isEqual(
      { isInnerTen, wa720FormatId },
      getOptions(form.values.setupId),
    );
    form.changeValues({ setupId, ...(isPristine && getOptions(setupId)) });
  }

  /** The latest custom round's location, unless the archer has chosen one. */
  function isCustomRoundIndoor(): boolean {
    const { roundType, isIndoor } = form.values;
    const isPristine =
      roundType !== 'custom' && isIndoor === (roundType === 'indoor18');
    if (!isPristine) return isIndoor;
    const referenceRound =
      defaults.rounds.find(round => round.roundType === 'custom') ?? lastRound;
    return referenceRound?.isIndoor ?? true;
  }

  function selectRoundType(roundType: RoundType) {
    const isIndoor =
      roundType === 'custom' ? isCustomRoundIndoor() : roundType === 'indoor18';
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
    selectSetup,
    openCatalogue: () => navigation.navigate('RoundCatalogue'),
  };
}
