.cards {
  display: grid;
  grid-template-columns: repeat(var(--column-count, 1), minmax(0, 1fr));
  gap: var(--space-lg);

  @media (width >= 45rem) {
    --column-count: 2;

    > :last-child:nth-child(odd) {
      grid-column: span 2;
    }
  }

  @media (width >= 86.25rem) {
    --column-count: 3;

    > :first-child {
      grid-column: span 2;
    }
  }
}

.overview {
  display: grid;
  grid-template: 1fr auto / 100%;
  gap: inherit;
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

  strong,
  strong + span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  b {
    font: var(--font-body-strong);
  }
}
