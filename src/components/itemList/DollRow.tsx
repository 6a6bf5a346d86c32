import { CONDITION_LABELS, getCoverImageKey, type Item } from '@vitrine/domain';
import { radii, spacing, type Theme } from '@vitrine/theme';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../context/ThemeContext';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Badge } from '../Badge';
import { CheckMark } from '../CheckMark';
import { DollSummary } from '../DollSummary';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { GotItButton } from './GotItButton';
import { useItemPress } from './useItemPress';

interface DollRowProps {
  item: Item;
  /** The rows draw one card together, so the outer ones round its corners. */
  isFirst: boolean;
  isLast: boolean;
}

export const DollRow = memo(function DollRow({ item, isFirst, isLast }: DollRowProps) {
  const styles = useStyles(createStyles);
  const { isSelecting, isSelected, pressProps } = useItemPress(item);
  const isStacked = useHasLargeText();
  const isOwned = item.status === 'owned';
  const chevron = isOwned && <Icon name="chevron-forward" size={18} color="textSecondary" />;
  return (
    <View
      style={[
        styles.row,
        !isStacked && styles.inlineRow,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}
    >
      <Touchable {...pressProps} style={[styles.target, !isStacked && styles.inlineTarget]}>
        <DollSummary
          doll={item.catalogDoll}
          imageKey={getCoverImageKey(item)}
          trailing={isSelecting ? <CheckMark isChecked={isSelected} /> : chevron}
        >
          {isOwned ? <OwnedDetails item={item} /> : <WishlistDetails item={item} />}
        </DollSummary>
      </Touchable>
      {!isOwned && !isSelecting && (
        <GotItButton item={item} style={isStacked && styles.stackedButton} />
      )}
      {!isLast && <View style={styles.divider} />}
    </View>
  );
});

function OwnedDetails({ item: { condition, quantity } }: { item: Item }) {
  const styles = useStyles(createStyles);
  if (condition === null && quantity === 1) return null;
  return (
    <View style={styles.badges}>
      {condition !== null && <Badge label={CONDITION_LABELS[condition]} />}
      {quantity > 1 && <Badge label={`×${quantity}`} tone="accent" />}
    </View>
  );
}

function WishlistDetails({ item: { catalogDoll } }: { item: Item }) {
  if (catalogDoll.edition === null) return null;
  return (
    <Text variant="caption" color="textSecondary" numberOfLines={1}>
      {catalogDoll.edition}
    </Text>
  );
}

const ROW_PADDING = spacing.md + spacing.xxs;

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      paddingHorizontal: ROW_PADDING,
      // FlashList can position rows up to a point apart; the overlap covers that gap.
      marginBottom: -1,
      paddingBottom: 1,
      backgroundColor: colors.surface,
    },
    inlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    inlineTarget: { flex: 1 },
    stackedButton: { marginBottom: spacing.md },
    firstRow: {
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    lastRow: {
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
    target: { paddingVertical: spacing.sm + spacing.xxs },
    divider: {
      position: 'absolute',
      left: ROW_PADDING,
      right: ROW_PADDING,
      bottom: 1,
      height: 1,
      backgroundColor: colors.border,
    },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xxs },
  });
