.field {
  position: relative;
  display: grid;
  align-content: start;
  gap: 6px;
  min-width: 0;
}

.label {
  color: var(--color-text-secondary);
  font: var(--font-label);

  &[data-required='true']::after {
    content: ' *' / '';
  }

  .field:has([aria-invalid='true']) & {
    color: var(--color-danger);
  }
}

.frame {
  position: relative;
  display: flex;
  align-items: center;
  min-width: 0;
  border: 1px solid var(--color-input-border);
  border-radius: var(--radius-input);
  outline-offset: -1px;
  background: var(--color-surface);

  &:focus-within {
    outline: var(--focus-ring);
  }

  &:has([aria-invalid='true']) {
    border-color: var(--color-danger);
    outline-color: var(--color-danger);
  }

  &:has(:disabled) {
    opacity: 0.55;
  }
}

.control {
  width: 100%;
  min-width: 0;
  min-height: var(--size-touch-target);
  padding: 10px 14px;
  border: 0;
  border-radius: inherit;
  outline: 0;
  background: inherit;

  &::placeholder {
    color: var(--color-text-secondary);
  }

  &:is(textarea) {
    resize: vertical;
  }

  &:is(select) {
    padding-right: var(--space-xxxl);
    text-overflow: ellipsis;
    appearance: none;
  }

  /* Mobile Safari zooms the page when a control with text under 16 px takes the focus. */
  @media (pointer: coarse) {
    font-size: 1rem;
  }
}

.prefix {
  padding-left: 14px;
  color: var(--color-text-secondary);
  white-space: nowrap;

  & + .control {
    padding-left: 6px;
  }
}

.chevron {
  --icon-size: 1rem;

  position: absolute;
  right: var(--space-md);
  display: flex;
  color: var(--color-text-secondary);
  pointer-events: none;
}

.error {
  color: var(--color-danger);
  font: var(--font-footnote);
}
