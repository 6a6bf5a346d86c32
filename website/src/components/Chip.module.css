.chip {
  position: relative;
  display: inline-flex;
  align-items: center;
  gap: 6px;
  max-width: 100%;
  min-height: 2.25rem;
  padding-inline: var(--space-md);
  border: var(--hairline);
  border-radius: var(--radius-pill);
  background: var(--color-surface);
  font: var(--font-label);

  /* Extends the pointer target to 44 px. */
  &::before {
    content: '';
    position: absolute;
    inset: -4px 0;
  }

  &:hover {
    border-color: var(--color-primary);
  }

  &[aria-pressed='true'] {
    border-color: var(--color-primary);
    background: var(--color-primary);
    color: var(--color-on-primary);
  }

  > :first-child {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  small {
    font: var(--font-footnote);
  }
}
