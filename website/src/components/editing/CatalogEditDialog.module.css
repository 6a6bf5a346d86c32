.columns {
  display: grid;
  gap: var(--space-lg) var(--space-xxl);

  @media (width >= 45rem) {
    grid-template-columns: 11rem minmax(0, 1fr);
    align-items: start;
  }
}

.photoField {
  display: grid;
  grid-template-columns: 84px 1fr;
  align-items: center;
  gap: var(--space-md);

  @media (width >= 45rem) {
    grid-template-columns: 1fr;
  }
}

.preview {
  display: grid;
  place-items: center;
  aspect-ratio: var(--photo-aspect-ratio);
  overflow: hidden;
  border-radius: var(--radius-input);
  background: var(--color-surface-muted);
  color: var(--color-shelf-top);

  span {
    width: 60%;
  }

  img {
    width: 100%;
    aspect-ratio: inherit;
    object-fit: cover;
  }
}

.photoActions {
  display: grid;
  gap: 6px;
  color: var(--color-text-secondary);
  font: var(--font-footnote);
  text-align: center;

  [role='alert'] {
    color: var(--color-danger);
  }
}

.duplicates {
  display: grid;
  gap: var(--space-md);
  padding: var(--space-lg);
  border-radius: var(--radius-button);
  background: var(--color-background);

  h3 {
    font: var(--font-label);
  }
}
