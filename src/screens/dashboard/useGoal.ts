import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createRangeSchema } from '../../../core/protocol/primitives';
import {
  getFormatKey,
  getMaxScore,
  type RoundFormat,
} from '../../../core/scoring';
import { findBestRound } from '../../../core/statistics';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useForm } from '../../components/form/useForm';
import { useToast } from '../../components/overlays/ToastContext';
import { useAccount } from '../../data/contexts';
import type { GoalDetails } from '../../data/dashboard/dashboardQueries';
import { saveGoal } from '../../data/dashboard/goalActions';
import { useAppNavigation } from '../../navigation/hooks';

export function useGoal(
  { stages }: RoundFormat,
  { goal, rounds }: GoalDetails,
) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const formatKey = getFormatKey(stages);
  const scoreRange = { min: 1, max: getMaxScore(stages) ?? 1 };
  const bestTotal = findBestRound(rounds)?.total ?? 0;
  const schema = z.object({ score: createRangeSchema(scoreRange).int() });

  const form = useForm<{ score: number | null }, { score: number }>({
    schema,
    initialValues: {
      score: goal?.score ?? Math.min(bestTotal + 1, scoreRange.max),
    },
    async onSubmit({ score }) {
      await saveGoal(store, formatKey, score);
      navigation.goBack();
    },
  });
  useDiscardGuard(form.hasUnsavedChanges);

  return {
    form,
    scoreRange,
    bestTotal,
    /** Null while the field is invalid. */
    score: schema.safeParse(form.values).data?.score ?? null,
    removeGoal:
      goal &&
      (async () => {
        form.resetForm();
        await store.deleteRecord('goal', goal);
        navigation.goBack();
        showToast({
          message: t('dashboard.goal.removed'),
          action: {
            label: t('common.undo'),
            onPress: () => saveGoal(store, formatKey, goal.score),
          },
        });
      }),
  };
}
