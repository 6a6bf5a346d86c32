import { formatBrandAndYear, type CatalogFields } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { DollThumbnail } from './DollThumbnail';
import { Text } from './Text';

interface DollSummaryProps {
  doll: Pick<CatalogFields, 'title' | 'brand' | 'year'>;
  imageKey: string | null;
  thumbnailWidth?: number;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** A third line, below the brand and year. */
  children?: ReactNode;
}

export function DollSummary({
  doll,
  imageKey,
  thumbnailWidth,
  trailing,
  style,
  children,
}: DollSummaryProps) {
  return (
    <View style={[styles.row, style]}>
      <DollThumbnail imageKey={imageKey} doll={doll} width={thumbnailWidth} />
      <View style={styles.texts}>
        <Text variant="dollTitle" align="left" numberOfLines={2}>
          {doll.title}
        </Text>
        <Text variant="footnote" color="textSecondary" align="left" numberOfLines={2}>
          {formatBrandAndYear(doll)}
        </Text>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md + spacing.xxs },
  texts: { flex: 1, gap: spacing.xxs },
});
