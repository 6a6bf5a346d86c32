import type { PersonalDetailsEditor } from '@vitrine/client';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormTextField } from '../../components/forms/FormTextField';
import { ValueSuggestions } from '../../components/forms/ValueSuggestions';
import { ConditionField } from './ConditionField';
import { PurchaseDateField } from './PurchaseDateField';
import { QuantityField } from './QuantityField';

export function PersonalFieldsCard({ editor }: { editor: PersonalDetailsEditor }) {
  const { control, setValue } = editor.form;
  const isEditable = !editor.isSaving;
  const [areLocationsShown, setAreLocationsShown] = useState(false);

  const moneyProps = {
    control,
    editable: isEditable,
    prefix: editor.currencySymbol,
    inputMode: 'decimal',
  } as const;

  function selectLocation(location: string) {
    setValue('storageLocation', location, { shouldDirty: true, shouldValidate: true });
    setAreLocationsShown(false);
  }

  return (
    <Card>
      <FieldRow>
        <FormTextField {...moneyProps} name="purchasePriceCents" />
        <FormTextField {...moneyProps} name="currentValueCents" />
      </FieldRow>
      <FieldRow>
        <PurchaseDateField control={control} isEditable={isEditable} />
        <QuantityField control={control} isEditable={isEditable} />
      </FieldRow>
      <ConditionField control={control} isEditable={isEditable} />
      <FormTextField
        control={control}
        name="storageLocation"
        icon="location-outline"
        editable={isEditable}
        returnKeyType="done"
        onFocus={() => setAreLocationsShown(true)}
      />
      {areLocationsShown && (
        <ValueSuggestions control={control} name="storageLocation" onSelect={selectLocation} />
      )}
      <FormTextField control={control} name="personalNotes" multiline editable={isEditable} />
    </Card>
  );
}
