import { SAMPLE_SHEET_ROWS } from '@vitrine/domain';
import { radii, spacing, type Theme } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useStyles } from '../../context/ThemeContext';

const COLUMN_WEIGHTS = [10, 8, 4.5, 5];

/** A small spreadsheet that shows what the importer expects. */
export function SampleSheetIllustration() {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.sheet}>
      {SAMPLE_SHEET_ROWS.map((cells, rowIndex) => (
        <View key={cells[0]} style={[styles.row, rowIndex === 0 ? styles.header : styles.body]}>
          {cells.map((cell, columnIndex) => (
            <Text
              key={cell}
              variant={rowIndex === 0 ? 'captionStrong' : 'caption'}
              color={rowIndex === 0 ? 'primary' : 'textSecondary'}
              numberOfLines={1}
              allowFontScaling={false}
              style={{ flex: COLUMN_WEIGHTS[columnIndex] }}
            >
              {cell}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    sheet: {
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.thumbnail,
    },
    row: { flexDirection: 'row', gap: spacing.xs, padding: spacing.sm + spacing.xxs },
    header: { backgroundColor: colors.surfaceMuted },
    body: { borderTopWidth: 1, borderTopColor: colors.border },
  });
