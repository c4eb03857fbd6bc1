import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findPriority } from '../../../../core/formReplay';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import type { DisplayedSession } from '../../../data/formAnalysis/useLocalUploads';
import { joinParts } from '../../../format/text';
import { i18n } from '../../../i18n';
import { usePlatform } from '../../../platform/PlatformContext';
import type { Colors } from '../../../theme';
import { PoseThumbnail } from '../pose/PoseThumbnail';
import { describeProgress, formatClipTime } from '../sessionText';

const THUMBNAIL_SIZE = 64;

interface Props {
  session: DisplayedSession;
  onPress(): void;
}

function describeOutcome(session: DisplayedSession): [string, keyof Colors] {
  const { summary, status } = session;
  if (summary && status !== 'analysing') {
    if (summary.isSnapShot)
      return [i18n.t('formAnalysis.reports.snapShot'), 'warning'];
    const priority = findPriority(summary.scores);
    if (!priority) {
      const isFullView =
        session.angle === 'side' &&
        !Object.values(summary.scores).includes(null);
      return isFullView
        ? [i18n.t('formAnalysis.reports.noPriority'), 'success']
        : [i18n.t('formAnalysis.reports.partial'), 'mutedText'];
    }
    const text = i18n.t('formAnalysis.reports.priority', {
      checkpoint: i18n.t(`formAnalysis.checkpoints.${priority}`),
      score: summary.scores[priority],
    });
    return [text, 'warning'];
  }
  if (status === 'failed')
    return [i18n.t('formAnalysis.reports.failed'), 'error'];
  const { label, percentText } = describeProgress(session);
  return [joinParts(label, percentText), 'accent'];
}

export function FormSessionRow({ session, onPress }: Props) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { summary, status } = session;
  const [outcome, color] = describeOutcome(session);
  const progressIcon = status === 'uploading' ? CloudUpload : ScanLine;

  return (
    <Card
      leading={
        summary ? (
          <PoseThumbnail pose={summary.anchorPose} size={THUMBNAIL_SIZE} />
        ) : (
          <View style={styles.icon}>
            <Icon
              icon={status === 'failed' ? CircleAlert : progressIcon}
              color={color}
              size={30}
            />
          </View>
        )
      }
      onPress={onPress}
    >
      <View style={styles.texts}>
        <AppText variant="button">
          {formatClipTime(session.createdAt, clock.getNow())}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {joinParts(
            t(`formAnalysis.views.${session.angle}`),
            t(`common.bowTypes.${session.bowType}`),
          )}
        </AppText>
        <AppText variant="chip" color={color}>
          {outcome}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { gap: 3 },
});
