import { closeCircle, searchOutline } from 'ionicons/icons';
import { useRef } from 'react';
import { Icon } from './Icon';
import styles from './SearchField.module.css';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, ...inputProps }: SearchFieldProps) {
  const inputRef = useRef<HTMLInputElement>(null);

  function clearText() {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <div role="search" className={styles.search}>
      <Icon icon={searchOutline} />
      <input
        ref={inputRef}
        type="search"
        aria-label={label}
        autoComplete="off"
        spellCheck={false}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        {...inputProps}
      />
      {value !== '' && (
        <button type="button" aria-label="Clear search" onClick={clearText}>
          <Icon icon={closeCircle} />
        </button>
      )}
    </div>
  );
}
