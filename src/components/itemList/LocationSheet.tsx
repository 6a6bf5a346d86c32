import { useValueSuggestions } from '@vitrine/client';
import { personalFieldsSchema } from '@vitrine/domain';
import { spacing } from '@vitrine/theme';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

interface LocationSheetProps {
  isOpen: boolean;
  subtitle: string;
  /** Receives null to clear the location. */
  onSave: (storageLocation: string | null) => void;
  onClose: () => void;
}

export function LocationSheet({ onSave, ...sheetProps }: LocationSheetProps) {
  return (
    <Sheet title="Set location" {...sheetProps}>
      <LocationForm onSave={onSave} />
    </Sheet>
  );
}

function LocationForm({ onSave }: Pick<LocationSheetProps, 'onSave'>) {
  const [text, setText] = useState('');
  const suggestions = useValueSuggestions('storageLocation', text);
  const location = personalFieldsSchema.shape.storageLocation.safeParse(text.trim() || null);

  function saveLocation() {
    if (location.data) onSave(location.data);
  }

  return (
    <>
      <TextField
        label="Storage location"
        icon="location-outline"
        value={text}
        error={location.error?.issues[0]?.message}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={saveLocation}
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map(({ value, count }) => (
            <Chip key={value} label={value} count={count} onPress={() => setText(value)} />
          ))}
        </View>
      )}
      <Button label="Save" disabled={!location.data} onPress={saveLocation} />
      <Button label="Clear location" variant="text" onPress={() => onSave(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
