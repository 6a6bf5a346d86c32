import { useFilterSuggestions, type useFilterEditor } from '@vitrine/client';
import {
  FIELDS,
  FIELDS_BY_NAME,
  FILTER_OPERATOR_LABELS,
  listFilterOperators,
  type FieldKind,
  type ItemStatus,
} from '@vitrine/domain';
import { trashOutline } from 'ionicons/icons';
import { IconButton } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { SelectField, TextField, type TextFieldProps } from '../../components/Field';
import styles from './FilterSortDialog.module.css';

export const FIELD_OPTIONS = FIELDS.map(({ name, label }) => ({ value: name, label }));

const INPUT_ATTRIBUTES: Partial<Record<FieldKind, Partial<TextFieldProps>>> = {
  year: { inputMode: 'numeric' },
  integer: { inputMode: 'numeric' },
  money: { inputMode: 'decimal' },
  date: { type: 'date' },
  timestamp: { type: 'date' },
};

type FilterEditor = ReturnType<typeof useFilterEditor>;

interface FilterRowProps {
  status: ItemStatus;
  editor: FilterEditor;
  row: FilterEditor['rows'][number];
  index: number;
}

export function FilterRow({ status, editor, row, index }: FilterRowProps) {
  const { id, draft, error } = row;
  const suggestions = useFilterSuggestions(status, draft);
  const { kind } = FIELDS_BY_NAME[draft.field];
  const operatorOptions = listFilterOperators(draft.field).map((value) => ({
    value,
    label: FILTER_OPERATOR_LABELS[value],
  }));

  function renderInput(input: 'text' | 'endText', label: string) {
    return (
      <TextField
        label={label}
        placeholder={label}
        isLabelHidden
        value={draft[input]}
        error={error?.input === input ? error.message : undefined}
        onChange={(event) => editor.updateFilter(id, { [input]: event.target.value })}
        {...INPUT_ATTRIBUTES[kind]}
      />
    );
  }

  return (
    <div role="group" aria-label={`Filter ${index + 1}`} className={styles.filter}>
      <SelectField
        label="Field"
        isLabelHidden
        options={FIELD_OPTIONS}
        value={draft.field}
        onChange={(field) => editor.setFilterField(id, field)}
      />
      <SelectField
        label="Operator"
        isLabelHidden
        options={operatorOptions}
        value={draft.op}
        onChange={(op) => editor.updateFilter(id, { op })}
      />
      <IconButton
        variant="text"
        icon={trashOutline}
        label="Remove filter"
        onClick={() => editor.removeFilter(id)}
      />
      {/* A condition is chosen among its suggestions, which list every grade. */}
      {draft.op !== 'empty' && kind !== 'condition' && (
        <div className={styles.values}>
          {renderInput('text', draft.op === 'between' ? 'From' : 'Value')}
          {draft.op === 'between' && renderInput('endText', 'To')}
        </div>
      )}
      {suggestions.length > 0 && (
        <div className={styles.suggestions}>
          {suggestions.map(({ label, count, filter, isSelected }) => (
            <Chip
              key={label}
              label={label}
              count={count}
              aria-pressed={isSelected}
              onClick={() => editor.replaceFilter(id, filter)}
            />
          ))}
        </div>
      )}
    </div>
  );
}
