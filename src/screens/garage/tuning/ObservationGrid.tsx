import { isEqual } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import type { TuningObservation } from '../../../../core/equipment';
import type { TuningMethod } from '../../../../core/protocol/entities/garage';
import { Tappable } from '../../../components/Tappable';
import { i18n } from '../../../i18n';
import {
  createThemedStyles,
  OVERLAY_COLORS,
  RADIUS,
  RING_SWATCHES,
  SPACING,
} from '../../../theme';
import { BareShaftShape, PaperTearShape } from './ObservationShapes';

const ROWS = ['high', 'level', 'low'] as const;
const COLUMNS = ['left', 'center', 'right'] as const;
const SHAPES = { paper: PaperTearShape, bareShaft: BareShaftShape };

/** "Tail high left", "Bare shaft low" or "Clean hole". */
export function formatObservation(
  method: TuningMethod,
  { vertical, horizontal }: TuningObservation,
): string {
  const direction = [vertical, horizontal]
    .filter(side => side !== 'level' && side !== 'center')
    .map(side => i18n.t(`garage.directions.${side}`))
    .join(' ');
  return direction
    ? i18n.t(`garage.tuning.observations.${method}`, { direction })
    : i18n.t(`garage.tuning.centered.${method}`);
}

interface Props {
  method: TuningMethod;
  value: TuningObservation | null;
  onChange(observation: TuningObservation): void;
}

/** The nine results of a test, laid out as the archer sees them. */
export function ObservationGrid({ method, value, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const Shape = SHAPES[method];
  return (
    <View
      role="radiogroup"
      aria-label={t(`garage.tuning.prompts.${method}`)}
      style={styles.grid}
    >
      {ROWS.map((vertical, rowIndex) => (
        <View key={vertical} style={styles.row}>
          {COLUMNS.map((horizontal, columnIndex) => {
            const observation = { vertical, horizontal };
            const isSelected = isEqual(observation, value);
            return (
              <Tappable
                key={horizontal}
                role="radio"
                aria-label={formatObservation(method, observation)}
                aria-checked={isSelected}
                isRepeatable
                style={[
                  styles.cell,
                  method === 'paper' && styles.paperCell,
                  isSelected && styles.selectedCell,
                ]}
                onPress={() => onChange(observation)}
              >
                <Svg width="100%" height="100%" viewBox="-30 -30 60 60">
                  <Shape
                    x={columnIndex - 1}
                    y={rowIndex - 1}
                    isSelected={isSelected}
                  />
                </Svg>
              </Tappable>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.default,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', gap: SPACING.xs },
  cell: {
    flex: 1,
    height: 68,
    borderRadius: RADIUS.chip,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  paperCell: {
    borderColor: colors.divider,
    backgroundColor: RING_SWATCHES.white.fill,
  },
  selectedCell: { borderColor: OVERLAY_COLORS.marker },
}));
