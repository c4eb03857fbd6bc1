import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SPACING } from '../../theme';
import { Avatar } from './Avatar';
import type { CodePreview } from './useEnterCode';

const SECTIONS = [
  { key: 'visible', icon: Eye, color: 'accent' },
  { key: 'hidden', icon: Lock, color: 'success' },
] as const;

/** Who issued the code, and what a link would show them. */
export function LinkConsent({ kind, name }: CodePreview) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.row}>
        <Avatar name={name} isLarge />
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {name}
          </AppText>
          <AppText color="mutedText">
            {t(`links.enter.${kind}.question`)}
          </AppText>
        </View>
      </View>
      {SECTIONS.map(({ key, icon, color }) => (
        <Card key={key} title={t(`links.enter.${key}`)}>
          {t(`links.enter.${kind}.${key}`, { returnObjects: true }).map(
            item => (
              <View key={item} style={styles.row}>
                <Icon icon={icon} color={color} size={18} />
                <AppText style={styles.text}>{item}</AppText>
              </View>
            ),
          )}
        </Card>
      ))}
      <AppText variant="caption" color="mutedText" isCentered>
        {t(`links.enter.${kind}.footnote`)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
