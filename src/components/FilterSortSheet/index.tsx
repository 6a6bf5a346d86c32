import { useFilterEditor } from '@vitrine/client';
import type { ItemStatus } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import { isEqual } from 'es-toolkit';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBrowseActions, useBrowseQuery } from '../../store/browseStore';
import { Button } from '../Button';
import { Divider } from '../Divider';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { FilterCard } from './FilterCard';
import { SortSection } from './SortSection';

interface FilterSortSheetProps {
  status: ItemStatus;
  isOpen: boolean;
  onClose: () => void;
}

export function FilterSortSheet({ status, isOpen, onClose }: FilterSortSheetProps) {
  return isOpen ? <OpenFilterSortSheet status={status} onClose={onClose} /> : null;
}

function OpenFilterSortSheet({ status, onClose }: Omit<FilterSortSheetProps, 'isOpen'>) {
  const query = useBrowseQuery(status);
  const { setFilters, setSort } = useBrowseActions();
  const editor = useFilterEditor(status, query);

  // Dismissing the sheet applies too, so a stray swipe does not discard what was typed.
  function applyAndClose() {
    const { filters, sort } = editor;
    if (filters !== null && !isEqual(filters, query.filters)) setFilters(status, filters);
    if (!isEqual(sort, query.sort)) setSort(status, sort);
    onClose();
  }

  const footer = (
    <View style={styles.footer}>
      <Button label="Reset" variant="secondary" style={styles.reset} onPress={editor.reset} />
      <Button
        label={editor.applyLabel}
        disabled={editor.filters === null}
        style={styles.apply}
        onPress={applyAndClose}
      />
    </View>
  );

  return (
    <Sheet isOpen title="Filter & Sort" footer={footer} onClose={applyAndClose}>
      <View style={styles.filters}>
        <Text role="heading" variant="overline" color="textSecondary">
          Show dolls where
        </Text>
        {editor.rows.map((row, index) => (
          <Fragment key={row.id}>
            {index > 0 && (
              <Text variant="overline" color="textSecondary" align="center">
                and
              </Text>
            )}
            <FilterCard status={status} row={row} editor={editor} />
          </Fragment>
        ))}
        <Button
          label="Add a filter"
          icon="add-circle-outline"
          variant="text"
          style={styles.addButton}
          onPress={editor.addFilter}
        />
      </View>
      <Divider />
      <SortSection sort={editor.sort} onChange={editor.setSort} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, marginBottom: -spacing.xs },
  addButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  footer: { flexDirection: 'row', gap: spacing.sm + spacing.xxs },
  reset: { minWidth: '28%' },
  apply: { flex: 1 },
});
