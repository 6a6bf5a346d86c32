import { useFormatters } from '@vitrine/client';
import { formatGain, type Filter, type Statistics } from '@vitrine/domain';
import { getBoxShadow, mixColors, radii, spacing, withOpacity } from '@vitrine/theme';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { useContentPadding, useScreenWidth } from '../../components/ContentColumn';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AlignedText } from './AlignedText';
import { FilterLink } from './FilterLink';
import { HorizontalBar } from './HorizontalBar';
import { PHOTO_FAN_WIDTH, PhotoFan } from './PhotoFan';

/** The average advance of a character of the total, in points. */
const FIGURE_CHARACTER_WIDTH = 18;

interface ValueCardProps {
  statistics: Statistics;
  onSelectFilter: (filter: Filter) => void;
}

export function ValueCard({ statistics, onSelectFilter }: ValueCardProps) {
  const { totals, unvaluedDolls, mostValuableItems } = statistics;
  const { colors } = useTheme();
  const { formatMoney } = useFormatters();
  const gain = formatGain(totals, formatMoney);
  const totalValue = formatMoney(totals.totalValueCents);
  const innerWidth = useScreenWidth() - 2 * useContentPadding() - 2 * spacing.xl;
  const hasLargeText = useHasLargeText();
  const hasRoomForFan =
    !hasLargeText && totalValue.length * FIGURE_CHARACTER_WIDTH + PHOTO_FAN_WIDTH <= innerWidth;
  const isLoss = totals.gainCents < 0;
  const maxCents = Math.max(totals.totalValueCents, totals.totalCostCents);
  const comparisonRows = [
    { label: 'Value', cents: totals.totalValueCents, color: colors.onPrimary },
    { label: 'Cost', cents: totals.totalCostCents, color: colors.shelfTop },
  ];

  return (
    <View style={styles.card}>
      {/* A child instead of the card itself: on iOS, a gradient view clips its own shadow. */}
      <LinearGradient
        // `text` is on the opposite side of `primary` from `onPrimary`, so contrast only grows.
        colors={[colors.primary, mixColors(colors.primary, colors.text, 0.42)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.gradient}
      />
      <View style={styles.header}>
        <View style={styles.figures}>
          <Text role="heading" variant="overline" color="onPrimary">
            Collection value
          </Text>
          <Text variant="figureLarge" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
            {totalValue}
          </Text>
          {gain && (
            <Badge
              label={gain.label}
              tone={isLoss ? 'danger' : 'success'}
              icon={isLoss ? 'trending-down' : 'trending-up'}
            />
          )}
        </View>
        {hasRoomForFan && mostValuableItems.length > 0 && <PhotoFan items={mostValuableItems} />}
      </View>

      <View style={styles.comparison}>
        {comparisonRows.map(({ label, cents, color }) => (
          <View
            key={label}
            accessible
            aria-label={`Total ${label.toLowerCase()}: ${formatMoney(cents)}`}
            style={styles.comparisonRow}
          >
            <AlignedText variant="footnote" color="onPrimary" text={label} widestText="Value" />
            <HorizontalBar
              value={cents}
              maxValue={maxCents}
              color={color}
              trackColor={withOpacity(colors.onPrimary, 0.16)}
            />
            <AlignedText
              color="onPrimary"
              align="right"
              text={formatMoney(cents)}
              widestText={formatMoney(maxCents)}
            />
          </View>
        ))}
        {gain && totals.gainDollCount < totals.dollCount && (
          <Text variant="caption" color="onPrimary">
            {gain.scope}
          </Text>
        )}
      </View>

      {unvaluedDolls && (
        <View style={[styles.footer, { borderTopColor: withOpacity(colors.onPrimary, 0.2) }]}>
          <FilterLink link={unvaluedDolls} color="onPrimary" onPress={onSelectFilter} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md + spacing.xxs,
    padding: spacing.xl,
    borderRadius: radii.card,
    boxShadow: getBoxShadow('medium'),
  },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: radii.card },
  header: { flexDirection: 'row', gap: spacing.sm },
  figures: { flex: 1, gap: spacing.xs },
  comparison: { gap: spacing.sm },
  comparisonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  footer: { marginBottom: -spacing.lg, borderTopWidth: 1 },
});
