import type { ConflictPrompt } from '@vitrine/client';
import type { ConflictRow, ConflictSide } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Card } from '../Card';
import { DisplayValueView } from '../DisplayValueView';
import { Text } from '../Text';
import { ConflictChoice } from './ConflictChoice';

const SIDES: ConflictSide[] = ['theirs', 'mine'];
/** Longer values are stacked, because half of a phone's width makes them hard to compare. */
const MAX_SIDE_BY_SIDE_LENGTH = 40;

function ConflictField({ prompt, row }: { prompt: ConflictPrompt; row: ConflictRow }) {
  const hasLargeText = useHasLargeText();
  const isStacked =
    hasLargeText || SIDES.some((side) => row.values[side].text.length > MAX_SIDE_BY_SIDE_LENGTH);
  return (
    <View role="radiogroup" aria-label={row.label} style={styles.field}>
      <Text variant="label">{row.label}</Text>
      <View style={[styles.choices, !isStacked && styles.sideBySide]}>
        {SIDES.map((side) => (
          <View key={side} style={!isStacked && styles.half}>
            <ConflictChoice
              fieldLabel={row.label}
              sideLabel={prompt.sideLabels[side]}
              value={row.values[side]}
              isChosen={prompt.getSide(row) === side}
              onPress={() => prompt.chooseSide(row, side)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

/** A choice for each conflicting field, followed by the user's other changes. */
export function ConflictFields({ prompt }: { prompt: ConflictPrompt }) {
  return (
    <>
      {prompt.rows.map((row) => (
        <ConflictField key={row.name} prompt={prompt} row={row} />
      ))}
      {prompt.otherChanges.length > 0 && (
        <View style={styles.field}>
          <Text variant="label">
            {prompt.rows.length > 0 ? 'Your other changes' : 'Your changes'}
          </Text>
          <Card isInset>
            {prompt.otherChanges.map(({ label, value }) => (
              <View key={label}>
                <Text variant="caption" color="textSecondary">
                  {label}
                </Text>
                <DisplayValueView value={value} variant="bodyMedium" />
              </View>
            ))}
          </Card>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  choices: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
