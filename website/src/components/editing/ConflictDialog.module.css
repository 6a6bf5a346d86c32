.row {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: var(--space-sm);

  legend {
    margin-bottom: 6px;
    font: var(--font-label);
  }

  label {
    position: relative;
    display: grid;
    align-content: start;
    gap: var(--space-sm);
    padding: 14px;
    border: 1px solid var(--color-input-border);
    border-radius: var(--radius-input);
    font: var(--font-body-strong);
    cursor: pointer;

    &:has(:checked) {
      border-color: var(--color-primary);
      background: color-mix(in srgb, var(--color-primary) 12%, var(--color-surface));
      box-shadow: inset 0 0 0 1px var(--color-primary);
    }
  }

  input {
    position: absolute;
    top: var(--space-md);
    right: var(--space-md);
    width: 20px;
    height: 20px;
  }

  small {
    padding-right: var(--space-xxl);
    color: var(--color-text-secondary);
    font: var(--font-footnote);
  }
}

.otherChanges {
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-input);
  background: var(--color-background);
  font: var(--font-footnote);

  h3 {
    font: var(--font-label);
  }

  dl > div {
    display: grid;
    grid-template-columns: 7rem 1fr;
    margin-top: 6px;
  }

  dt {
    color: var(--color-text-secondary);
  }
}
