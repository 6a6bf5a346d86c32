import { usePersonalDetailsEditor } from '@vitrine/client';
import {
  CONDITION_LABELS,
  CONDITIONS,
  FIELDS_BY_NAME,
  getCoverImageKey,
  type Item,
} from '@vitrine/domain';
import { lockClosedOutline } from 'ionicons/icons';
import { Controller } from 'react-hook-form';
import { Badge } from '../Badge';
import { DollSummary } from '../DollSummary';
import { SelectField } from '../Field';
import { EditorDialog, FieldGrid, FullWidthField, WideField } from './EditorDialog';
import { FormField, SuggestingFormField } from './FormField';

const CONDITION_OPTIONS = [
  { value: '', label: 'Not set' },
  ...CONDITIONS.map((value) => ({ value, label: CONDITION_LABELS[value] })),
];

export function PersonalDetailsDialog({ item, onClose }: { item: Item; onClose: () => void }) {
  const editor = usePersonalDetailsEditor({ item, onSaved: onClose, onDiscarded: onClose });
  const { control } = editor.form;
  const formProps = { control, readOnly: editor.isSaving };
  const moneyProps = { ...formProps, prefix: editor.currencySymbol, inputMode: 'decimal' } as const;

  return (
    <EditorDialog editor={editor} title="Personal details" saveLabel="Save" onClose={onClose}>
      <DollSummary doll={item.catalogDoll} imageKey={getCoverImageKey(item)}>
        <Badge icon={lockClosedOutline}>Only you can see these</Badge>
      </DollSummary>
      <FieldGrid>
        <FormField name="purchasePriceCents" data-autofocus {...moneyProps} />
        <FormField name="currentValueCents" {...moneyProps} />
        <FormField {...formProps} name="purchaseDate" type="date" />
        <FormField {...formProps} name="quantity" inputMode="numeric" />
        <WideField>
          <Controller
            control={control}
            name="condition"
            render={({ field }) => (
              <SelectField
                label={FIELDS_BY_NAME.condition.label}
                options={CONDITION_OPTIONS}
                value={field.value}
                onChange={field.onChange}
                disabled={editor.isSaving}
              />
            )}
          />
        </WideField>
        <WideField>
          <SuggestingFormField {...formProps} name="storageLocation" />
        </WideField>
        <FullWidthField>
          <FormField {...formProps} name="personalNotes" />
        </FullWidthField>
      </FieldGrid>
    </EditorDialog>
  );
}
