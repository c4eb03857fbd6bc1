import { useTranslation } from 'react-i18next';
import { getFormatKey, type RoundFormat } from '../../../core/scoring';
import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/EqualColumns';
import { NumberField } from '../../components/form/NumberField';
import { Screen } from '../../components/Screen';
import { ScreenLoader } from '../../components/ScreenLoader';
import {
  createGoalQuery,
  type GoalDetails,
} from '../../data/dashboard/dashboardQueries';
import { formatRoundTitle } from '../../format/rounds';
import { useRouteParams } from '../../navigation/hooks';
import { GoalOddsCard } from './GoalOddsCard';
import { useGoal } from './useGoal';

export function GoalScreen() {
  const { t } = useTranslation();
  const { format } = useRouteParams<'Goal'>();
  return (
    <ScreenLoader
      title={t('dashboard.goal.title')}
      query={createGoalQuery(getFormatKey(format.stages))}
    >
      {details => <GoalForm format={format} details={details} />}
    </ScreenLoader>
  );
}

interface Props {
  format: RoundFormat;
  details: GoalDetails;
}

function GoalForm({ format, details }: Props) {
  const { t } = useTranslation();
  const { form, score, scoreRange, bestTotal, removeGoal } = useGoal(
    format,
    details,
  );

  return (
    <Screen
      title={t('dashboard.goal.title')}
      footer={
        <EqualColumns>
          {removeGoal && (
            <Button
              variant="secondary"
              label={t('dashboard.goal.remove')}
              onPress={removeGoal}
            />
          )}
          <Button label={t('dashboard.goal.save')} onPress={form.submitForm} />
        </EqualColumns>
      }
    >
      <NumberField
        {...form.bindField('score')}
        label={t('dashboard.goal.score')}
        hint={t('dashboard.goal.hint', {
          round: formatRoundTitle(format),
          best: bestTotal,
          max: scoreRange.max,
        })}
        range={scoreRange}
        isInteger
      />
      {score !== null && (
        <GoalOddsCard
          rounds={details.rounds}
          goalScore={score}
          scoreRange={scoreRange}
        />
      )}
    </Screen>
  );
}
