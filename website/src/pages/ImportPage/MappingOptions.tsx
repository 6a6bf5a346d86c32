import type { ColumnMapping } from '@vitrine/client';
import {
  DATE_ORDER_OPTIONS,
  IMPORT_STATUS_OPTIONS,
  IMPORT_WORDING,
  type DateOrder,
  type MappingErrors,
} from '@vitrine/domain';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { SelectField, TextField } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Switch } from '../../components/Switch';
import styles from './ColumnsStep.module.css';

interface OptionRowProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

function OptionRow({ label, hint, error, children }: OptionRowProps) {
  return (
    <div className={styles.option}>
      <div>
        <strong>{label}</strong>
        {error ? <p role="alert">{error}</p> : hint && <p>{hint}</p>}
      </div>
      {children}
    </div>
  );
}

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
        <OptionRow label="Sheet" hint={sheetHint}>
          <SelectField
            label="Sheet"
            isLabelHidden
            options={sheetOptions}
            value={mapping.table.sheet.name}
            onChange={mapping.selectSheet}
          />
        </OptionRow>
      )}
      {brandField && (
        <OptionRow label={brandField.label} hint={brandField.hint}>
          <TextField
            label={brandField.label}
            isLabelHidden
            required={brandField.isRequired}
            value={settings.defaultBrand}
            error={errors.brand}
            onChange={(event) => changeSettings({ defaultBrand: event.target.value })}
          />
        </OptionRow>
      )}
      {dateOrderHint && (
        <OptionRow label={dateOrderLabel} hint={dateOrderHint} error={errors.dateOrder}>
          <SegmentedControl<DateOrder | ''>
            label={dateOrderLabel}
            options={DATE_ORDER_OPTIONS}
            value={settings.dateOrder ?? ''}
            onChange={(dateOrder) => changeSettings({ dateOrder: dateOrder || null })}
          />
        </OptionRow>
      )}
      {!mapping.hasStatusColumn && (
        <OptionRow label={statusLabel}>
          <SegmentedControl
            label={statusLabel}
            options={IMPORT_STATUS_OPTIONS}
            value={settings.defaultStatus}
            onChange={(defaultStatus) => changeSettings({ defaultStatus })}
          />
        </OptionRow>
      )}
      <OptionRow label={headerSwitchLabel}>
        <Switch
          label={headerSwitchLabel}
          isOn={mapping.table.headerRow !== null}
          onChange={mapping.setHasHeader}
        />
      </OptionRow>
    </Card>
  );
}
