import type { FilterEditor, FilterEditorRow } from '@vitrine/client';
import {
  FIELDS_BY_NAME,
  FILTER_OPERATOR_LABELS,
  listFilterOperators,
  type ItemStatus,
} from '@vitrine/domain';
import { sizes, spacing } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Select } from '../Select';
import { FieldSelect } from './FieldSelect';
import { FilterInputs } from './FilterInputs';
import { FilterSuggestions } from './FilterSuggestions';

interface FilterCardProps {
  status: ItemStatus;
  row: FilterEditorRow;
  editor: FilterEditor;
}

export function FilterCard({ status, row, editor }: FilterCardProps) {
  const { id, draft } = row;
  const field = FIELDS_BY_NAME[draft.field];
  const operatorOptions = listFilterOperators(field.name).map((op) => ({
    value: op,
    label: FILTER_OPERATOR_LABELS[op],
  }));

  return (
    <Card isInset padding="none" style={styles.card}>
      <View style={styles.header}>
        <View style={styles.selects}>
          <FieldSelect
            label="Filter by"
            value={draft.field}
            onChange={(fieldName) => editor.setFilterField(id, fieldName)}
          />
          <Select
            isLabelHidden
            label={`How to match ${field.label.toLowerCase()}`}
            options={operatorOptions}
            value={draft.op}
            style={styles.operator}
            onChange={(op) => editor.updateFilter(id, { op })}
          />
        </View>
        <IconButton
          icon="trash-outline"
          label={`Remove ${field.label.toLowerCase()} filter`}
          variant="plain"
          color="textSecondary"
          style={styles.removeButton}
          onPress={() => editor.removeFilter(id)}
        />
      </View>
      {draft.op !== 'empty' && field.kind !== 'condition' && (
        <View style={styles.inputs}>
          <FilterInputs
            key={row.revision}
            row={row}
            onChange={(changes) => editor.updateFilter(id, changes)}
          />
        </View>
      )}
      <FilterSuggestions
        key={draft.field}
        status={status}
        draft={draft}
        onSelect={(filter) => editor.replaceFilter(id, filter)}
        onDeselect={() => editor.setFilterField(id, draft.field)}
      />
    </Card>
  );
}

const CARD_PADDING = spacing.sm + spacing.xxs;

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: CARD_PADDING },
  header: { flexDirection: 'row', paddingLeft: CARD_PADDING },
  inputs: { paddingHorizontal: CARD_PADDING },
  selects: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  operator: { flexGrow: 3 },
  removeButton: { height: sizes.input },
});
