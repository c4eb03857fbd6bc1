import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  INACTIVE_DAY_COUNT,
  type AttentionReason,
} from '../../../../core/academy/attention';
import type { Student } from '../../../../core/protocol/academy';
import { AppText } from '../../../components/AppText';
import { formatRelativeDay } from '../../../format/dates';
import { useAppNavigation } from '../../../navigation/hooks';
import { usePlatform } from '../../../platform/PlatformContext';
import {
  formatTrendVerdict,
  TREND_COLORS,
} from '../../dashboard/dashboardText';
import { TrendChart } from '../../dashboard/TrendChart';
import { PeerRow } from '../../links/PeerRow';
import type { StudentSection } from './StudentScreen';

/** The section that shows why the student needs attention. */
function selectSection(reasons: AttentionReason[]): StudentSection {
  if (reasons.includes('overdue')) return 'drills';
  return reasons.includes('declining') ? 'dashboard' : 'rounds';
}

export function StudentRow({
  link,
  lastActivityAt,
  trend,
  openAssignmentCount,
  overdueCount,
  attentionReasons,
}: Student) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const navigation = useAppNavigation();
  const dueCount = openAssignmentCount - overdueCount;
  const reasonTexts = {
    unread: t('chat.unread', { count: link.unreadCount }),
    overdue: t('academy.students.overdue', { count: overdueCount }),
    inactive: t('academy.students.inactive', { count: INACTIVE_DAY_COUNT }),
  };

  return (
    <PeerRow
      name={link.peer.name}
      subtitle={
        lastActivityAt
          ? t('academy.students.lastActivity', {
              day: formatRelativeDay(lastActivityAt, clock.getNow()),
            })
          : t('academy.students.noActivity')
      }
      trailing={
        trend && (
          <>
            <View aria-hidden style={styles.sparkline}>
              <TrendChart
                label={formatTrendVerdict(trend)}
                trend={trend}
                height={28}
                hasAxes={false}
              />
            </View>
            <AppText variant="chip" color={TREND_COLORS[trend.direction]}>
              {t(`academy.students.trends.${trend.direction}`)}
            </AppText>
          </>
        )
      }
      onPress={() =>
        navigation.navigate('Student', {
          linkId: link.id,
          initialSection: selectSection(attentionReasons),
        })
      }
    >
      {link.liveStatus && (
        <AppText variant="chip" color="success">
          {t(`academy.live.statuses.${link.liveStatus}`)}
        </AppText>
      )}
      {attentionReasons
        .filter(reason => reason !== 'declining')
        .map(reason => (
          <AppText
            key={reason}
            variant="chip"
            color={reason === 'unread' ? 'accent' : 'warning'}
          >
            {reasonTexts[reason]}
          </AppText>
        ))}
      {dueCount > 0 && (
        <AppText variant="chip" color="mutedText">
          {t('academy.students.open', { count: dueCount })}
        </AppText>
      )}
    </PeerRow>
  );
}

const styles = StyleSheet.create({
  sparkline: { width: 72 },
});
