import type { ColumnMapping } from '@vitrine/client';
import { DATE_ORDER_OPTIONS, IMPORT_WORDING, type MappingErrors } from '@vitrine/domain';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Select } from '../../components/Select';
import { TextField } from '../../components/TextField';

interface MappingQuestionsCardProps {
  mapping: ColumnMapping;
  errors: MappingErrors;
}

/** Asks what the file leaves open. Renders nothing for a file that leaves nothing open. */
export function MappingQuestionsCard({ mapping, errors }: MappingQuestionsCardProps) {
  const { sheetOptions, brandField, dateOrderHint, settings, changeSettings } = mapping;
  const hasSeveralSheets = sheetOptions.length > 1;
  if (!hasSeveralSheets && !brandField && !dateOrderHint) return null;

  return (
    <Card>
      {hasSeveralSheets && (
        <Select
          label="Sheet"
          hint={IMPORT_WORDING.sheetHint}
          options={sheetOptions}
          value={mapping.table.sheet.name}
          onChange={mapping.selectSheet}
        />
      )}
      {brandField && (
        <TextField
          {...brandField}
          value={settings.defaultBrand}
          error={errors.brand}
          autoCapitalize="words"
          returnKeyType="done"
          onChangeText={(defaultBrand) => changeSettings({ defaultBrand })}
        />
      )}
      {dateOrderHint && (
        <FormField
          label={IMPORT_WORDING.dateOrderLabel}
          hint={dateOrderHint}
          error={errors.dateOrder}
        >
          <SegmentedControl
            label={IMPORT_WORDING.dateOrderLabel}
            options={DATE_ORDER_OPTIONS}
            value={settings.dateOrder}
            onChange={(dateOrder) => changeSettings({ dateOrder })}
          />
        </FormField>
      )}
    </Card>
  );
}
