import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import type {
  CoachReportBody,
  Finding,
} from '../../../../core/protocol/coachReports';
import { getDrill } from '../../../../core/training';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { StatTiles } from '../../../components/StatTiles';
import { useProfile } from '../../../data/contexts';
import { DrillRow } from '../drills/DrillRow';
import { formatAdvice, formatEvidence } from './coachText';
import { EvidenceChart } from './EvidenceChart';
import { MissingEvidenceList } from './MissingEvidenceList';
import { PriorityCard } from './PriorityCard';
import { FollowUpCard, TargetCard } from './TargetCards';

interface Props {
  report: CoachReportBody;
}

function hasGain({ pointsPerRound }: Finding): boolean {
  return pointsPerRound >= 1;
}

export function CoachReportView({ report }: Props) {
  const { t } = useTranslation();
  const profile = useProfile();
  const {
    verdict,
    roundCount,
    arrowCount,
    averageArrow,
    consistency,
    target,
    followUp,
  } = report;
  const [finding, ...otherFindings] = report.findings;
  const chart = finding?.chart ?? report.overviewChart;
  const sampleSize = roundCount > 0 && (
    <AppText variant="caption" color="mutedText">
      {chart?.kind === 'matches'
        ? t('training.coach.matchSampleSize', chart)
        : t('training.coach.sampleSize', { count: roundCount, arrowCount })}
    </AppText>
  );

  return (
    <>
      {finding && <PriorityCard finding={finding} />}
      {verdict !== 'priority' && roundCount === 0 && (
        <EmptyState
          icon={Sparkles}
          title={t(`training.coach.verdicts.${verdict}.title`)}
          message={t(`training.coach.verdicts.${verdict}.message`)}
        />
      )}
      {verdict !== 'priority' && roundCount > 0 && (
        <Card>
          <AppText role="heading" variant="title">
            {t(`training.coach.verdicts.${verdict}.title`)}
          </AppText>
          <AppText>{t(`training.coach.verdicts.${verdict}.message`)}</AppText>
          {sampleSize}
        </Card>
      )}
      {chart && (
        <EvidenceChart
          key={finding?.priority}
          chart={chart}
          priority={finding?.priority}
        />
      )}
      {finding ? (
        <>
          <Card
            title={t(`training.coach.confidence.${finding.confidence}.title`)}
          >
            <AppText>
              {t(`training.coach.confidence.${finding.confidence}.message`)}
            </AppText>
            {finding.confidence !== 'guideline' && sampleSize}
          </Card>
          <SectionHeader title={t('training.coach.whatToDo')} />
          <Card>
            <AppText>{formatAdvice(finding.priority, report.bowType)}</AppText>
          </Card>
          {report.drillIds.map(drillId => (
            <DrillRow key={drillId} drill={getDrill(drillId)} />
          ))}
        </>
      ) : (
        averageArrow !== null && (
          <StatTiles
            stats={[
              {
                label: t('training.coach.averageArrow'),
                value: averageArrow.toFixed(2),
              },
              consistency !== null && {
                label: t('training.coach.consistency'),
                value: consistency.toFixed(2),
              },
            ]}
          />
        )
      )}
      {target && <TargetCard target={target} />}
      {followUp && <FollowUpCard followUp={followUp} />}
      {otherFindings.length > 0 && (
        <SectionHeader
          title={t(
            otherFindings.some(hasGain)
              ? 'training.coach.otherFindingsWithGain'
              : 'training.coach.otherFindings',
          )}
        />
      )}
      {otherFindings.map(other => (
        <ListRow
          key={other.priority}
          title={t(`training.topics.${other.priority}`)}
          subtitle={formatEvidence(other, profile)}
          trailing={
            hasGain(other) && (
              <AppText variant="number">
                {t('training.coach.shortGain', {
                  points: Math.round(other.pointsPerRound),
                })}
              </AppText>
            )
          }
        />
      ))}
      <MissingEvidenceList kinds={report.missingEvidence} />
    </>
  );
}
