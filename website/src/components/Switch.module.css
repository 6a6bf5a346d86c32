.switch {
  position: relative;
  flex: none;
  width: 50px;
  height: 30px;
  border-radius: var(--radius-pill);
  background: var(--color-input-border);
  cursor: pointer;
  appearance: none;
  transition: background-color 150ms;

  /* Extends the pointer target to 44 px. */
  &::before {
    content: '';
    position: absolute;
    inset: -7px 0;
  }

  &::after {
    content: '';
    position: absolute;
    inset: 3px auto 3px 3px;
    aspect-ratio: 1;
    border-radius: 50%;
    background: var(--color-surface);
    transition: translate 150ms;
  }

  &:checked {
    background: var(--color-primary);
  }

  &:checked::after {
    translate: 20px;
  }

  &:disabled {
    opacity: 0.45;
    cursor: default;
  }
}
