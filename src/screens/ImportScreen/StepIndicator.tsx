import { IMPORT_STEP_LABELS } from '@vitrine/domain';
import { radii, spacing, type Theme } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { ContentColumn } from '../../components/ContentColumn';
import { Text } from '../../components/Text';
import { useStyles } from '../../context/ThemeContext';
import { MAX_INLINE_FONT_SCALE } from '../../hooks/useHasLargeText';

export function StepIndicator({ currentIndex }: { currentIndex: number }) {
  const styles = useStyles(createStyles);
  return (
    <ContentColumn
      accessible
      aria-label={`Step ${currentIndex + 1} of ${IMPORT_STEP_LABELS.length}: ${IMPORT_STEP_LABELS[currentIndex]}`}
      style={styles.row}
    >
      {IMPORT_STEP_LABELS.map((label, index) => (
        <View key={label} style={styles.step}>
          <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
          <Text
            variant={index === currentIndex ? 'captionStrong' : 'caption'}
            color={index === currentIndex ? 'primary' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_INLINE_FONT_SCALE}
          >
            {label}
          </Text>
        </View>
      ))}
    </ContentColumn>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.xs + spacing.xxs, paddingBottom: spacing.sm },
    step: { flex: 1, gap: spacing.xs + spacing.xxs },
    bar: { height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
    reachedBar: { backgroundColor: colors.primary },
  });
