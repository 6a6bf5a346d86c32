import { useId } from 'react';
import { Icon } from './Icon';
import styles from './SegmentedControl.module.css';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; icon?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Keeps the options' labels for screen readers and tooltips only. */
  isIconOnly?: boolean;
}

/** A group of native radio buttons, drawn as one pill. */
export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange, isIconOnly = false } = props;
  const groupName = useId();
  return (
    <div role="radiogroup" aria-label={label} className={styles.group} data-icon-only={isIconOnly}>
      {options.map((option) => (
        <label key={option.value} title={isIconOnly ? option.label : undefined}>
          <input
            type="radio"
            name={groupName}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
          />
          {option.icon && <Icon icon={option.icon} />}
          <span className={isIconOnly ? 'visually-hidden' : undefined}>{option.label}</span>
        </label>
      ))}
    </div>
  );
}
