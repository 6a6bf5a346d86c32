.cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 21rem), 1fr));
  gap: var(--space-lg);
}

.overview {
  display: grid;
  grid-template: 1fr auto / 100%;
  gap: inherit;

  @media (width >= 1380px) {
    grid-column: span 2;
  }
}

.filterLink {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: var(--size-touch-target);
  margin-top: auto;
  padding-inline: var(--space-md);
  border-radius: var(--radius-input);
  background: var(--color-background);
  color: var(--color-primary);
  font: var(--font-label);

  &:hover {
    background: var(--color-surface-muted);
  }
}

.ranking a {
  --thumbnail-width: 2.5rem;

  display: block;
  margin-inline: calc(-1 * var(--space-sm));
  padding: 6px var(--space-sm);
  border-radius: var(--radius-input);

  &:hover {
    background: var(--color-background);
  }

  b {
    font: var(--font-body-strong);
  }
}
