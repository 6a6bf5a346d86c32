import { FIELDS, type FieldName } from '@vitrine/domain';
import { StyleSheet } from 'react-native';
import { Select } from '../Select';

const FIELD_OPTIONS = FIELDS.map(({ name, label }) => ({ value: name, label }));

interface FieldSelectProps {
  label: string;
  value: FieldName;
  onChange: (fieldName: FieldName) => void;
}

/** Chooses among all fields. Choosing the current one again changes nothing. */
export function FieldSelect({ label, value, onChange }: FieldSelectProps) {
  return (
    <Select
      isLabelHidden
      label={label}
      options={FIELD_OPTIONS}
      value={value}
      style={styles.select}
      onChange={(fieldName) => fieldName !== value && onChange(fieldName)}
    />
  );
}

const styles = StyleSheet.create({
  select: { flexGrow: 4 },
});
