import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import type { Message } from '../../../core/protocol/chat';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RoundRow } from '../../components/RoundRow';
import { formatDate } from '../../format/dates';
import { useAppNavigation } from '../../navigation/hooks';
import { PoseThumbnail } from '../formAnalysis/pose/PoseThumbnail';

/** The round or form report of a message, which a tap opens. */
export function AttachmentCard({ message }: { message: Message }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { attachmentType, round, formReport, senderId: archerId } = message;

  if (round) {
    return (
      <RoundRow
        round={round}
        subtitle={formatDate(round.startedAt)}
        onPress={() =>
          navigation.navigate('ArcherRound', { archerId, roundId: round.id })
        }
      />
    );
  }
  if (formReport) {
    return (
      <Card
        title={t('chat.attachments.formReport')}
        leading={<PoseThumbnail pose={formReport.anchorPose} size={56} />}
        onPress={() =>
          navigation.navigate('FormReport', { sessionId: formReport.id })
        }
      >
        <AppText variant="caption" color="mutedText">
          {formatDate(formReport.createdAt)}
        </AppText>
      </Card>
    );
  }
  return (
    attachmentType && (
      <ListRow
        icon={EyeOff}
        title={t(`chat.attachments.${attachmentType}`)}
        subtitle={t('chat.attachments.unavailable')}
      />
    )
  );
}
