import type { ComponentProps } from 'react';
import { Link, type LinkProps } from 'react-router';
import styles from './Button.module.css';
import { Icon } from './Icon';

interface ButtonAppearance {
  variant?: 'primary' | 'secondary' | 'outline' | 'danger' | 'text';
  /** `regular` is the 44 px pill of toolbars and rows; `large` ends a form or a panel. */
  size?: 'regular' | 'large';
  icon?: string;
}

export interface ButtonProps extends ButtonAppearance, Omit<ComponentProps<'button'>, 'className'> {
  /** Shows a spinner and ignores clicks. Unlike `disabled`, it keeps the keyboard focus. */
  isLoading?: boolean;
}

export function Button({
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  onClick,
  children,
  ...buttonProps
}: ButtonProps) {
  return (
    <button
      type="button"
      className={styles.button}
      data-variant={variant}
      data-size={size}
      aria-disabled={isLoading || undefined}
      onClick={isLoading ? (event) => event.preventDefault() : onClick}
      {...buttonProps}
    >
      {isLoading ? <span className={styles.spinner} /> : icon && <Icon icon={icon} />}
      {children}
    </button>
  );
}

/** A link to another page, drawn as a button. */
export function ButtonLink({
  variant = 'primary',
  size = 'regular',
  icon,
  children,
  ...linkProps
}: ButtonAppearance & LinkProps) {
  return (
    <Link className={styles.button} data-variant={variant} data-size={size} {...linkProps}>
      {icon && <Icon icon={icon} />}
      {children}
    </Link>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'icon' | 'size' | 'children'> {
  icon: string;
  label: string;
}

export function IconButton({ label, variant = 'secondary', ...buttonProps }: IconButtonProps) {
  return (
    <Button
      data-shape="round"
      variant={variant}
      aria-label={label}
      title={label}
      {...buttonProps}
    />
  );
}
