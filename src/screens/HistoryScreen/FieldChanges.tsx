import type { FieldChangeRow } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { DisplayValueView } from '../../components/DisplayValueView';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

interface FieldChangesProps {
  changes: FieldChangeRow[];
  /** A creation has no old values. */
  isCreation?: boolean;
}

export function FieldChanges({ changes, isCreation = false }: FieldChangesProps) {
  const rows = changes.map(({ label, oldValue, newValue }) => (
    <View
      key={label}
      accessible
      aria-label={`${label}: ${isCreation ? '' : `from ${oldValue.text} to `}${newValue.text}`}
      style={[styles.change, isCreation && styles.column]}
    >
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <View style={styles.values}>
        {!isCreation && (
          <>
            <DisplayValueView value={oldValue} color="textSecondary" style={styles.oldValue} />
            <Icon name="arrow-forward" size={14} color="textSecondary" />
          </>
        )}
        <DisplayValueView value={newValue} variant="bodyMedium" style={styles.newValue} />
      </View>
    </View>
  ));
  return <View style={styles.changes}>{rows}</View>;
}

const styles = StyleSheet.create({
  changes: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  change: { minWidth: '100%', maxWidth: '100%', gap: spacing.xxs },
  column: { minWidth: '50%', paddingRight: spacing.sm },
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  oldValue: { flexShrink: 1, textDecorationLine: 'line-through' },
  newValue: { flexShrink: 1 },
});
