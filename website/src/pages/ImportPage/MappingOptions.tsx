import type { ColumnMapping } from '@vitrine/client';
import {
  DATE_ORDER_OPTIONS,
  IMPORT_STATUS_OPTIONS,
  IMPORT_WORDING,
  type DateOrder,
  type MappingErrors,
} from '@vitrine/domain';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { SelectField, TextField } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SettingRow } from '../../components/SettingRow';
import { Switch } from '../../components/Switch';

interface MappingOptionsProps {
  mapping: ColumnMapping;
  errors: MappingErrors;
}

export function MappingOptions({ mapping, errors }: MappingOptionsProps) {
  const { sheetOptions, brandField, dateOrderHint, settings, changeSettings } = mapping;
  const { sheetHint, dateOrderLabel, statusLabel, headerSwitchLabel } = IMPORT_WORDING;
  return (
    <Card>
      {sheetOptions.length > 1 && (
        <SettingRow title="Sheet" description={sheetHint}>
          <SelectField
            label="Sheet"
            isLabelHidden
            options={sheetOptions}
            value={mapping.table.sheet.name}
            onChange={mapping.selectSheet}
          />
        </SettingRow>
      )}
      {brandField && (
        <SettingRow title={brandField.label} description={brandField.hint}>
          <TextField
            label={brandField.label}
            isLabelHidden
            required={brandField.isRequired}
            value={settings.defaultBrand}
            error={errors.brand}
            onChange={(event) => changeSettings({ defaultBrand: event.target.value })}
          />
        </SettingRow>
      )}
      {dateOrderHint && (
        <SettingRow title={dateOrderLabel} description={dateOrderHint}>
          <SegmentedControl<DateOrder | ''>
            label={dateOrderLabel}
            options={DATE_ORDER_OPTIONS}
            value={settings.dateOrder ?? ''}
            onChange={(dateOrder) => changeSettings({ dateOrder: dateOrder || null })}
          />
        </SettingRow>
      )}
      {errors.dateOrder && <Banner tone="danger">{errors.dateOrder}</Banner>}
      {!mapping.hasStatusColumn && (
        <SettingRow title={statusLabel} description={IMPORT_WORDING.statusHint}>
          <SegmentedControl
            label={statusLabel}
            options={IMPORT_STATUS_OPTIONS}
            value={settings.defaultStatus}
            onChange={(defaultStatus) => changeSettings({ defaultStatus })}
          />
        </SettingRow>
      )}
      <SettingRow title={headerSwitchLabel} description={IMPORT_WORDING.headerSwitchHint}>
        <Switch
          label={headerSwitchLabel}
          isOn={mapping.table.headerRow !== null}
          onChange={mapping.setHasHeader}
        />
      </SettingRow>
    </Card>
  );
}
