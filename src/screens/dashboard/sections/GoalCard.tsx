import GoalIcon from 'lucide-react-native/icons/goal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Round } from '../../../../core/protocol/entities/round';
import { getMaxScore } from '../../../../core/scoring';
import {
  calculateGoalOdds,
  type FormatStatistics,
} from '../../../../core/statistics';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { TotalFigure } from '../../../components/TotalFigure';
import { formatForecastBasis, formatGoalOdds } from '../dashboardText';

interface Props {
  format: FormatStatistics;
  onEdit?(round: Round): void;
}

/** Renders nothing for open practice, which has no total to aim for. */
export function GoalCard({ format, onEdit }: Props) {
  const { t } = useTranslation();
  const { latestRound, goalScore, forecast } = format;
  const maxScore = getMaxScore(latestRound.stages);
  const editGoal = onEdit && (() => onEdit(latestRound));
  if (maxScore === null) return null;

  if (goalScore === null) {
    return (
      editGoal && (
        <ListRow
          icon={GoalIcon}
          title={t('dashboard.goal.set')}
          subtitle={t('dashboard.goal.invitation')}
          onPress={editGoal}
        />
      )
    );
  }

  const odds = forecast && calculateGoalOdds(forecast, goalScore);
  const suffix =
    odds === null ? t('rounds.outOf', { max: maxScore }) : formatGoalOdds(odds);
  return (
    <Card onPress={editGoal}>
      <View>
        <AppText variant="heading">{t('dashboard.goal.title')}</AppText>
        <TotalFigure value={goalScore} suffix={suffix} />
      </View>
      {odds !== null && <ProgressBar label={suffix} fraction={odds} />}
      <AppText variant="caption" color="mutedText">
        {formatForecastBasis(forecast)}
      </AppText>
    </Card>
  );
}
