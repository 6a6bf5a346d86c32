import { useFormatters } from '@vitrine/client';
import {
  createDefaultSort,
  FIELDS_BY_NAME,
  formatBrandAndYear,
  formatFieldValue,
  formatVariant,
  getCoverImageKey,
  type FieldDefinition,
  type Item,
  type Sort,
} from '@vitrine/domain';
import { arrowDown, arrowUp } from 'ionicons/icons';
import { memo, useMemo } from 'react';
import { DollPhoto } from '../../components/DollPhoto';
import { Icon } from '../../components/Icon';
import { DollLink } from './DollLink';
import styles from './DollTable.module.css';
import { GotItButton } from './GotItButton';
import { selectTableColumns, type TableColumn } from './tableColumns';
import { useVirtualDolls, type DollListProps } from './useVirtualDolls';

const HEADER_HEIGHT_REM = 2.75;
const ROW_HEIGHT_REM = 4.5;
const ACTION_WIDTH_REM = 7.5;

interface DollTableProps extends DollListProps {
  onSort: (sort: Sort) => void;
}

export function DollTable({ onSort, ...list }: DollTableProps) {
  const { items, query, openDollId, viewport } = list;
  const hasActions = items[0]?.status === 'wishlist';
  const widthRem = viewport.width / viewport.remSize - (hasActions ? ACTION_WIDTH_REM : 0);
  const sortFieldName = query.sort.field;
  const columns = useMemo(
    () => selectTableColumns(widthRem, sortFieldName),
    [widthRem, sortFieldName],
  );
  const headerHeight = HEADER_HEIGHT_REM * viewport.remSize;
  const rowHeight = ROW_HEIGHT_REM * viewport.remSize;
  const geometry = { columnCount: 1, rowHeight, headerHeight };
  const { rows, totalHeight, containerProps } = useVirtualDolls(list, geometry);
  const firstIndex = rows[0]?.index ?? 0;
  const headerProps = { sort: query.sort, onSort };

  return (
    <div style={{ height: totalHeight }} {...containerProps}>
      <table className={styles.table} aria-label="Dolls" aria-rowcount={items.length + 1}>
        <thead>
          <tr aria-rowindex={1} style={{ height: headerHeight }}>
            <SortableHeader field={FIELDS_BY_NAME.title} {...headerProps} />
            {columns.map((column) => (
              <SortableHeader key={column.field.name} {...column} {...headerProps} />
            ))}
            {hasActions && (
              <th scope="col" style={{ width: `${ACTION_WIDTH_REM}rem` }}>
                <span className="visually-hidden">Actions</span>
              </th>
            )}
          </tr>
        </thead>
        <tbody>
          <tr aria-hidden style={{ height: firstIndex * rowHeight }} />
          {items.slice(firstIndex, firstIndex + rows.length).map((item, offset) => (
            <tr
              key={item.dollId}
              aria-rowindex={firstIndex + offset + 2}
              style={{ height: rowHeight }}
            >
              <DollCells item={item} columns={columns} isOpen={item.dollId === openDollId} />
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

interface SortableHeaderProps extends Partial<TableColumn> {
  field: FieldDefinition;
  sort: Sort;
  onSort: (sort: Sort) => void;
}

function SortableHeader({ field, widthRem, isNumeric, sort, onSort }: SortableHeaderProps) {
  const isSorted = sort.field === field.name;
  const isAscending = sort.direction === 'ascending';
  const reversedSort: Sort = { ...sort, direction: isAscending ? 'descending' : 'ascending' };
  return (
    <th
      scope="col"
      aria-sort={isSorted ? sort.direction : undefined}
      data-numeric={isNumeric}
      style={{ width: widthRem && `${widthRem}rem` }}
    >
      <button
        type="button"
        onClick={() => onSort(isSorted ? reversedSort : createDefaultSort(field.name))}
      >
        {field.label}
        {isSorted && <Icon icon={isAscending ? arrowUp : arrowDown} />}
      </button>
    </th>
  );
}

interface DollCellsProps {
  item: Item;
  columns: TableColumn[];
  isOpen: boolean;
}

const DollCells = memo(function DollCells({ item, columns, isOpen }: DollCellsProps) {
  const formatters = useFormatters();
  const doll = item.catalogDoll;
  const hasBrandColumn = columns.some(({ field }) => field.name === 'brand');
  return (
    <>
      <th scope="row">
        <DollLink item={item} isOpen={isOpen} className={styles.link}>
          <div className={styles.thumbnail}>
            <DollPhoto doll={doll} imageKey={getCoverImageKey(item)} />
          </div>
          <div className={styles.name}>
            <strong>{doll.title}</strong>
            <span>{hasBrandColumn ? formatVariant(doll) : formatBrandAndYear(doll)}</span>
          </div>
        </DollLink>
      </th>
      {columns.map(({ field, isNumeric }) => {
        const value = field.getValue(item);
        return (
          <td key={field.name} data-numeric={isNumeric}>
            {value !== null && formatFieldValue(field, value, formatters)}
          </td>
        );
      })}
      {item.status === 'wishlist' && (
        <td className={styles.action}>
          <GotItButton item={item} variant="secondary" />
        </td>
      )}
    </>
  );
});
