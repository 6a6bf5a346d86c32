.group {
  display: flex;
  flex: none;
  min-height: var(--size-touch-target);
  padding: 3px;
  border-radius: var(--radius-pill);
  background: var(--color-surface-muted);

  label {
    position: relative;
    display: flex;
    flex: 1 1 auto;
    align-items: center;
    justify-content: center;
    gap: var(--space-xs);
    padding-inline: var(--space-md);
    border-radius: inherit;
    color: var(--color-text-secondary);
    font: var(--font-label);
    transition: background-color 120ms;

    &:has(:checked) {
      background: var(--color-surface);
      box-shadow: var(--shadow-small);
      color: var(--color-primary);
    }

    &:has(:focus-visible) {
      outline: var(--focus-ring);
    }
  }

  input {
    position: absolute;
    top: -3px;
    left: 0;
    width: 100%;
    height: calc(100% + 6px);
    opacity: 0;
    cursor: pointer;
  }

  &[data-icon-only='true'] {
    --icon-size: 1.25rem;
  }
}
