import { chunk } from 'es-toolkit';
import { View } from 'react-native';
import {
  listArrowValues,
  type ArrowValue,
  type ScoringSystem,
} from '../../core/scoring';
import { formatArrowValue } from '../format/rounds';
import { createThemedStyles, RADIUS, SPACING } from '../theme';
import { AppText } from './AppText';
import { getArrowSwatch } from './ArrowBadge';
import { Tappable } from './Tappable';

const MAX_KEYS_PER_ROW = 4;

interface Props {
  scoringSystem: ScoringSystem;
  isDisabled?: boolean;
  /** False while a key replaces an arrow, so that a double tap does not also add one. */
  isRepeatable?: boolean;
  onPressValue(arrow: ArrowValue): unknown;
}

/** One key for each value that the face has, large enough for a glove. */
export function Keypad({
  scoringSystem,
  isDisabled,
  isRepeatable = true,
  onPressValue,
}: Props) {
  const styles = useStyles();
  const values = listArrowValues(scoringSystem);
  const rowCount = Math.ceil(values.length / MAX_KEYS_PER_ROW);

  return (
    <View style={styles.keypad}>
      {chunk(values, Math.ceil(values.length / rowCount)).map(
        (rowValues, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {rowValues.map(arrow => {
              const label = formatArrowValue(arrow);
              const { fill, foreground } = getArrowSwatch(arrow, scoringSystem);
              return (
                <Tappable
                  key={label}
                  aria-label={label}
                  isRepeatable={isRepeatable}
                  isDisabled={isDisabled}
                  style={[styles.key, { backgroundColor: fill }]}
                  onPress={() => onPressValue(arrow)}
                >
                  <AppText variant="figure" style={{ color: foreground }}>
                    {label}
                  </AppText>
                </Tappable>
              );
            })}
          </View>
        ),
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  keypad: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  key: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.default,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
