import { StyleSheet } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './AppText';

interface Props {
  title: string;
}

export function SectionHeader({ title }: Props) {
  return (
    <AppText
      role="heading"
      variant="chip"
      color="mutedText"
      style={styles.header}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
