import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  Plan,
  PlanSession,
} from '../../../../core/protocol/entities/training';
import { getOriginalDate, getSessionState } from '../../../../core/training';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { joinParts } from '../../../format/text';
import { useToday } from '../../../platform/useToday';
import { SPACING } from '../../../theme';
import { DAY_MARKERS } from './dayMarkers';
import {
  formatLongDay,
  formatPlanWeek,
  formatSessionDay,
  formatSessionSummary,
  formatSessionTitle,
} from './planText';

interface Props extends PropsWithChildren {
  plan: Plan;
  session: PlanSession;
  onPress?(): void;
}

export function SessionCard({ plan, session, onPress, children }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const state = getSessionState(session, today);
  const originalDate = getOriginalDate(session);
  const statusText = joinParts(
    state !== 'pending' && t(`training.plan.markers.${state}`),
    originalDate !== session.date &&
      t('training.session.movedFrom', { day: formatLongDay(originalDate) }),
  );

  return (
    <Card onPress={onPress}>
      <View style={styles.texts}>
        <AppText variant="stats" color="mutedText">
          {joinParts(
            formatSessionDay(session.date, today),
            formatPlanWeek(plan, session.date),
          )}
        </AppText>
        <AppText variant="heading">{formatSessionTitle(session)}</AppText>
        <AppText variant="stats" color="mutedText">
          {formatSessionSummary(session)}
        </AppText>
        {statusText !== '' && (
          <View style={styles.status}>
            <Icon {...DAY_MARKERS[state]} size={16} />
            <AppText
              variant="chip"
              color={DAY_MARKERS[state].color}
              style={styles.statusText}
            >
              {statusText}
            </AppText>
          </View>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  statusText: { flex: 1 },
});
