import { useFormatters } from '@vitrine/client';
import {
  FIELDS_BY_NAME,
  formatFilterLabel,
  formatSortLabel,
  LIST_WORDING,
  type ItemQuery,
  type ItemStatus,
  type ViewMode,
} from '@vitrine/domain';
import { without } from 'es-toolkit';
import { close, grid, listOutline, optionsOutline } from 'ionicons/icons';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { DIRECTION_ICONS, FilterSortDialog } from './FilterSortDialog';
import styles from './ListToolbar.module.css';

const VIEW_OPTIONS = [
  { value: 'library', label: 'Shelves', icon: grid },
  { value: 'list', label: 'Table', icon: listOutline },
] as const;

interface ListToolbarProps {
  status: ItemStatus;
  query: ItemQuery;
  viewMode: ViewMode;
  onChangeSearchText: (text: string) => void;
  onChangeQuery: (changes: Partial<ItemQuery>) => void;
  onChangeViewMode: (viewMode: ViewMode) => void;
}

export function ListToolbar(props: ListToolbarProps) {
  const { status, query, viewMode, onChangeSearchText, onChangeQuery, onChangeViewMode } = props;
  const { filters, sort } = query;
  const formatters = useFormatters();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <div className={styles.toolbar}>
      <SearchField
        label={LIST_WORDING[status].searchPlaceholder}
        placeholder={LIST_WORDING[status].searchPlaceholder}
        value={query.searchText}
        onChange={onChangeSearchText}
      />
      <Button variant="outline" icon={optionsOutline} onClick={() => setIsDialogOpen(true)}>
        Filter
      </Button>
      <Button
        variant="outline"
        icon={DIRECTION_ICONS[sort.direction]}
        aria-label={`Sort by ${formatSortLabel(sort)}`}
        onClick={() => setIsDialogOpen(true)}
      >
        {FIELDS_BY_NAME[sort.field].label}
      </Button>
      <SegmentedControl
        label="View"
        isIconOnly
        options={VIEW_OPTIONS}
        value={viewMode}
        onChange={onChangeViewMode}
      />
      {filters.length > 0 && (
        <div className={styles.filters}>
          {filters.map((filter, index) => (
            <Chip
              key={index}
              label={formatFilterLabel(filter, formatters)}
              aria-label={`Remove filter: ${formatFilterLabel(filter, formatters)}`}
              trailingIcon={close}
              onClick={() => onChangeQuery({ filters: without(filters, filter) })}
            />
          ))}
          {filters.length > 1 && (
            <Chip label="Clear all" onClick={() => onChangeQuery({ filters: [] })} />
          )}
        </div>
      )}
      {isDialogOpen && (
        <FilterSortDialog
          status={status}
          query={query}
          onApply={onChangeQuery}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </div>
  );
}
