import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LinkCode } from '../../../core/protocol/links';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { formatWeekdayTime } from '../../format/dates';

interface Props extends LinkCode {
  isShared: boolean;
  onShare(): unknown;
  onCancel(): unknown;
}

export function LinkCodeCard({
  code,
  expiresAt,
  isShared,
  onShare,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText
            variant="total"
            color={isShared ? 'mutedText' : 'text'}
            selectable
            maxFontSizeMultiplier={1}
            style={styles.code}
          >
            {code}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {t('links.codes.expiry', { time: formatWeekdayTime(expiresAt) })}
          </AppText>
          {isShared && (
            <AppText variant="chip" color="success">
              {t('links.codes.shared')}
            </AppText>
          )}
        </View>
        <IconButton
          icon={Share}
          color="accent"
          label={t('links.codes.share', { code })}
          onPress={onShare}
        />
        <IconButton
          icon={X}
          color="mutedText"
          label={t('links.codes.cancel', { code })}
          onPress={onCancel}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  code: { fontSize: 28, letterSpacing: 4 },
});
