import { chevronDown } from 'ionicons/icons';
import { useId, type ComponentProps, type ReactNode } from 'react';
import styles from './Field.module.css';
import { Icon } from './Icon';

interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
}

interface ControlProps {
  id: string;
  className: string | undefined;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

interface FieldFrameProps extends FieldProps {
  isRequired?: boolean;
  renderControl: (controlProps: ControlProps) => ReactNode;
}

function FieldFrame({ label, isLabelHidden, isRequired, error, renderControl }: FieldFrameProps) {
  const id = useId();
  const errorId = `${id}-error`;
  return (
    <div className={styles.field}>
      <label
        htmlFor={id}
        className={isLabelHidden ? 'visually-hidden' : styles.label}
        data-required={isRequired}
      >
        {label}
      </label>
      <div className={styles.frame}>
        {renderControl({
          id,
          className: styles.control,
          'aria-invalid': error !== undefined,
          'aria-describedby': error === undefined ? undefined : errorId,
        })}
      </div>
      {error !== undefined && (
        <p id={errorId} role="alert" className={styles.error}>
          {error}
        </p>
      )}
    </div>
  );
}

export interface TextFieldProps extends FieldProps, Omit<ComponentProps<'input'>, 'prefix'> {
  /** Shown before the text, such as a currency sign. */
  prefix?: string;
  /** Marks the field. The form's schema enforces it, not the browser. */
  isRequired?: boolean;
  suggestions?: readonly string[];
}

export function TextField(props: TextFieldProps) {
  const { label, isLabelHidden, isRequired, error, prefix, suggestions, ...inputProps } = props;
  const listId = useId();
  return (
    <FieldFrame
      {...{ label, isLabelHidden, isRequired, error }}
      renderControl={(controlProps) => (
        <>
          {prefix && <span className={styles.prefix}>{prefix}</span>}
          <input
            autoComplete="off"
            aria-required={isRequired}
            list={suggestions && listId}
            {...controlProps}
            {...inputProps}
          />
          {suggestions && (
            <datalist id={listId}>
              {suggestions.map((suggestion) => (
                <option key={suggestion} value={suggestion} />
              ))}
            </datalist>
          )}
        </>
      )}
    />
  );
}

export function TextAreaField(props: FieldProps & ComponentProps<'textarea'>) {
  const { label, isLabelHidden, error, ...textAreaProps } = props;
  return (
    <FieldFrame
      {...{ label, isLabelHidden, error }}
      renderControl={(controlProps) => <textarea rows={3} {...controlProps} {...textAreaProps} />}
    />
  );
}

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
}

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SelectField<Value extends string>(props: SelectFieldProps<Value>) {
  const { options, value, onChange, disabled, ...fieldProps } = props;
  return (
    <FieldFrame
      {...fieldProps}
      renderControl={(controlProps) => (
        <>
          <select
            {...controlProps}
            value={value}
            disabled={disabled}
            onChange={(event) => onChange(event.target.value as Value)}
          >
            {options.map((option) => (
              <option key={option.value} value={option.value}>
                {option.label}
              </option>
            ))}
          </select>
          <span className={styles.chevron}>
            <Icon icon={chevronDown} />
          </span>
        </>
      )}
    />
  );
}
