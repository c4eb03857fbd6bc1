import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { createThemedStyles } from '../../theme';

interface Props {
  name: string;
  isLarge?: boolean;
}

function getInitials(name: string): string {
  const [first, ...others] = name.split(/[\s(]+/).map(([initial]) => initial);
  return [first, others.at(-1)].join('').toUpperCase();
}

export function Avatar({ name, isLarge }: Props) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, isLarge && styles.large]}>
      <AppText variant={isLarge ? 'title' : 'button'} maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    width: 40,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 32,
    backgroundColor: colors.secondary,
  },
  large: { width: 64 },
}));
