import { chunk } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SightSetting } from '../../../../core/equipment';
import type { DistanceUnit } from '../../../../core/units';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { formatDistances } from '../../../format/quantities';
import { i18n } from '../../../i18n';
import { createThemedStyles, SPACING } from '../../../theme';
import { formatSightSetting, PREDICTION_DECIMALS } from './formatMark';

function formatCardMark(setting: SightSetting): string {
  const mark = formatSightSetting(setting, PREDICTION_DECIMALS);
  return setting.uncertainty
    ? i18n.t('garage.sightMarks.uncertainMark', { mark })
    : mark;
}

interface Props {
  /** Must not be empty. */
  settings: readonly SightSetting[];
  unit: DistanceUnit;
}

/** Every distance with its mark, in two columns. */
export function SightCard({ settings, unit }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card title={t('garage.sightMarks.cardTitle')}>
      <View style={styles.columns}>
        {chunk(settings, Math.ceil(settings.length / 2)).map(
          (column, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {column.map(setting => (
                <View key={setting.distanceM} accessible style={styles.row}>
                  <AppText
                    variant="stats"
                    color={setting.isMeasured ? 'text' : 'mutedText'}
                  >
                    {formatDistances([setting.distanceM], unit)}
                  </AppText>
                  <AppText
                    variant={setting.isMeasured ? 'number' : 'stats'}
                    color={setting.isMeasured ? 'text' : 'accent'}
                  >
                    {formatCardMark(setting)}
                  </AppText>
                </View>
              ))}
            </View>
          ),
        )}
      </View>
      <AppText variant="caption" color="mutedText">
        {t('garage.sightMarks.cardLegend')}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  columns: { flexDirection: 'row', gap: SPACING.lg },
  column: { flex: 1 },
  row: {
    minHeight: 34,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
