import type { Item } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackHandler } from '../../hooks/useBackHandler';
import { endSelection, selectDolls } from '../../store/selectionStore';
import { Button } from '../Button';
import { usePageGutter } from '../ContentColumn';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useSelectedItems } from './useSelectedItems';

interface SelectionHeaderProps {
  items: readonly Item[];
  visibleItems: readonly Item[];
}

export function SelectionHeader({ items, visibleItems }: SelectionHeaderProps) {
  const paddingHorizontal = usePageGutter();
  const selectedCount = useSelectedItems(items).length;
  const visibleSelectedCount = useSelectedItems(visibleItems).length;
  const areAllSelected = selectedCount > 0 && visibleSelectedCount === visibleItems.length;
  useBackHandler(endSelection);
  // The selection must not outlive its screen, or the tab bar would stay hidden.
  useEffect(() => endSelection, []);

  return (
    <View style={[styles.header, { paddingHorizontal }]}>
      <IconButton icon="close" label="Stop selecting" onPress={endSelection} />
      <Text
        role="heading"
        aria-live="polite"
        variant="sheetTitle"
        maxFontSizeMultiplier={1}
        style={styles.title}
      >
        {selectedCount.toLocaleString('en-US')} selected
      </Text>
      <Button
        label={areAllSelected ? 'Deselect all' : 'Select all'}
        variant="secondary"
        size="small"
        onPress={() => selectDolls(areAllSelected ? [] : visibleItems.map((item) => item.dollId))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
