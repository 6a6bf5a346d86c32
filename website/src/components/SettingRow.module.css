.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  gap: var(--space-sm) var(--space-md);
  min-height: var(--size-touch-target);

  & + & {
    padding-top: var(--space-md);
    border-top: var(--hairline);
  }
}

/* A select that wraps below the text takes the whole line. */
.row > :has(select) {
  @media (width < 30rem) {
    flex-basis: 100%;
  }
}

.icon {
  display: grid;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: var(--space-md);
  background: var(--color-surface-muted);
  color: var(--color-primary);
}

.text {
  flex: 1 1 8rem;
  min-width: 0;

  strong {
    font-weight: 500;
  }

  p {
    color: var(--color-text-secondary);
    font: var(--font-footnote);
  }
}
