import type { ComponentProps } from 'react';
import styles from './Chip.module.css';
import { Icon } from './Icon';

interface ChipProps extends Omit<ComponentProps<'button'>, 'children' | 'className'> {
  label: string;
  count?: number;
  trailingIcon?: string;
}

export function Chip({ label, count, trailingIcon, ...buttonProps }: ChipProps) {
  return (
    <button type="button" className={styles.chip} {...buttonProps}>
      <span>{label}</span> {count !== undefined && <small>{count.toLocaleString()}</small>}
      {trailingIcon && <Icon icon={trailingIcon} />}
    </button>
  );
}
