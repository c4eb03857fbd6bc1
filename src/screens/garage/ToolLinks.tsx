import Crosshair from 'lucide-react-native/icons/crosshair';
import Scale from 'lucide-react-native/icons/scale';
import Spline from 'lucide-react-native/icons/spline';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Target from 'lucide-react-native/icons/target';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppNavigation } from '../../navigation/hooks';
import { SPACING } from '../../theme';

const TOOLS = [
  { name: 'sightMarks', icon: Crosshair, route: 'SightMarks' },
  { name: 'wind', icon: Wind, route: 'Wind' },
  { name: 'spine', icon: Spline, route: 'Spine' },
  { name: 'foc', icon: Scale, route: 'Foc' },
  { name: 'paper', icon: StickyNote, route: 'Tuning' },
  { name: 'bareShaft', icon: Target, route: 'Tuning' },
] as const;

interface Props {
  /** Without it, the tools open with the default setup. */
  setupId?: string;
}

export function ToolLinks({ setupId }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.list}>
      <SectionHeader title={t('garage.toolsHeader')} />
      {TOOLS.map(({ name, icon, route }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`garage.tools.${name}.title`)}
          subtitle={t(`garage.tools.${name}.summary`)}
          onPress={() =>
            route === 'Tuning'
              ? navigation.navigate(route, { setupId, method: name })
              : navigation.navigate(route, { setupId })
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
