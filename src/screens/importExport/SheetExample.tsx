import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';

const ARROW_COLUMNS = [
  ['1', 'X', '9'],
  ['2', '9', '7'],
  ['3', '8', 'M'],
];

/** The first rows of a hand-kept sheet. */
export function SheetExample() {
  const { t } = useTranslation();
  const styles = useStyles();
  const columns = [
    [t('importExport.example.date'), '14/3/26', '14/3/26'],
    [t('importExport.example.distance'), '18 m', '18 m'],
    ...ARROW_COLUMNS,
  ];
  return (
    <View style={styles.table}>
      {columns.map(cells => (
        <View key={cells[0]} style={styles.column}>
          {cells.map((cell, rowIndex) => (
            <AppText
              key={rowIndex}
              variant={rowIndex === 0 ? 'chip' : 'caption'}
              color={rowIndex === 0 ? 'text' : 'mutedText'}
              maxFontSizeMultiplier={1.2}
              style={[styles.cell, rowIndex > 0 && styles.lowerCell]}
              isCentered
            >
              {cell}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  table: {
    flexDirection: 'row',
    borderRadius: RADIUS.chip,
    backgroundColor: colors.background,
  },
  column: { flexGrow: 1 },
  cell: { padding: SPACING.xs, lineHeight: 20 },
  lowerCell: { borderTopWidth: 1, borderColor: colors.divider },
}));
