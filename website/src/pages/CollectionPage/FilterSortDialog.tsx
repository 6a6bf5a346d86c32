import { useFilterEditor } from '@vitrine/client';
import {
  createDefaultSort,
  getSortDirectionLabel,
  type ItemQuery,
  type ItemStatus,
} from '@vitrine/domain';
import { addCircleOutline, arrowDown, arrowUp } from 'ionicons/icons';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { SelectField } from '../../components/Field';
import { IgnoreArticlesRow } from '../../components/IgnoreArticlesRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { FIELD_OPTIONS, FilterRow } from './FilterRow';
import styles from './FilterSortDialog.module.css';

export const DIRECTION_ICONS = { ascending: arrowUp, descending: arrowDown };

interface FilterSortDialogProps {
  status: ItemStatus;
  query: ItemQuery;
  onApply: (changes: Pick<ItemQuery, 'filters' | 'sort'>) => void;
  onClose: () => void;
}

export function FilterSortDialog({ status, query, onApply, onClose }: FilterSortDialogProps) {
  const editor = useFilterEditor(status, query);
  const { filters, sort, setSort } = editor;
  const directionOptions = (['ascending', 'descending'] as const).map((direction) => ({
    value: direction,
    label: getSortDirectionLabel({ ...sort, direction }),
    icon: DIRECTION_ICONS[direction],
  }));

  function applyChanges() {
    if (filters === null) return;
    onApply({ filters, sort });
    onClose();
  }

  return (
    <Dialog
      title="Filter & Sort"
      onClose={onClose}
      onSubmit={applyChanges}
      footer={
        <>
          <Button variant="secondary" size="large" onClick={() => editor.reset()}>
            Reset
          </Button>
          <Button type="submit" size="large" disabled={filters === null}>
            {editor.applyLabel}
          </Button>
        </>
      }
    >
      <div className={styles.section}>
        <h3>Show dolls where</h3>
        {editor.rows.map((row, index) => (
          <FilterRow key={row.id} status={status} editor={editor} row={row} index={index} />
        ))}
        <Button variant="text" icon={addCircleOutline} onClick={() => editor.addFilter()}>
          Add a filter
        </Button>
      </div>
      <div className={styles.section}>
        <h3>Sort by</h3>
        <div className={styles.sort}>
          <SelectField
            label="Sort by"
            isLabelHidden
            options={FIELD_OPTIONS}
            value={sort.field}
            onChange={(field) => setSort(createDefaultSort(field))}
          />
          <SegmentedControl
            label="Sort direction"
            options={directionOptions}
            value={sort.direction}
            onChange={(direction) => setSort({ ...sort, direction })}
          />
        </div>
        <IgnoreArticlesRow />
      </div>
    </Dialog>
  );
}
