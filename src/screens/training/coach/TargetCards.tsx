import { useTranslation } from 'react-i18next';
import type {
  CoachTarget,
  FollowUp,
} from '../../../../core/protocol/coachReports';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { BarList } from '../../../components/charts/BarList';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatDate } from '../../../format/dates';
import { formatMeasure } from './coachText';

const OUTCOME_COLORS = {
  reached: 'success',
  improved: 'success',
  unchanged: 'text',
  worse: 'warning',
  unmeasured: 'mutedText',
} as const;

export function TargetCard({ target }: { target: CoachTarget }) {
  const { t } = useTranslation();
  const { priority, initialValue, targetValue, setAt } = target;
  return (
    <>
      <SectionHeader title={t('training.coach.target.title')} />
      <Card>
        <AppText variant="heading">
          {t(`training.coach.priorities.${priority}.target`, {
            topic: t(`training.topics.${priority}`).toLowerCase(),
            initial: formatMeasure(priority, initialValue),
            target: formatMeasure(priority, targetValue),
          })}
        </AppText>
        <AppText color="mutedText">
          {t('training.coach.target.setOn', { date: formatDate(setAt) })}
        </AppText>
      </Card>
    </>
  );
}

export function FollowUpCard({ followUp }: { followUp: FollowUp }) {
  const { t } = useTranslation();
  const { target, outcome, currentValue } = followUp;
  const values = [
    ['initial', target.initialValue, 'mutedText'],
    ['current', currentValue ?? 0, 'accent'],
    ['target', target.targetValue, 'success'],
  ] as const;
  const maxValue = Math.max(...values.map(([, value]) => value));

  return (
    <>
      <SectionHeader
        title={t('training.coach.followUp.title', {
          date: formatDate(target.setAt),
        })}
      />
      <Card title={t(`training.topics.${target.priority}`)}>
        <AppText color={OUTCOME_COLORS[outcome]}>
          {t(`training.coach.followUp.outcomes.${outcome}`)}
        </AppText>
        {currentValue !== null && (
          <>
            <AppText variant="caption" color="mutedText">
              {t(`training.coach.priorities.${target.priority}.measure`)}
            </AppText>
            <BarList
              bars={values.map(([name, value, color]) => ({
                label: t(`training.coach.followUp.values.${name}`),
                fraction: value / maxValue,
                valueText: formatMeasure(target.priority, value),
                color,
              }))}
            />
          </>
        )}
      </Card>
    </>
  );
}
