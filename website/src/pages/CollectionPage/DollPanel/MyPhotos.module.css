.content {
  display: grid;
  gap: var(--space-sm);

  > p {
    color: var(--color-text-secondary);
    font: var(--font-footnote);
  }
}

.photos {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: var(--space-sm);

  &:empty {
    display: none;
  }

  > * {
    position: relative;
    border-radius: var(--radius-thumbnail);
  }

  small {
    position: absolute;
    bottom: var(--space-xs);
    left: var(--space-xs);
    padding: var(--space-xxs) 6px;
    border-radius: var(--radius-pill);
    background: var(--color-surface);
    font: var(--font-caption);
  }
}

.upload {
  display: grid;
  align-items: end;
  aspect-ratio: var(--photo-aspect-ratio);
  padding: var(--space-sm);
  background: var(--color-surface-muted) center / cover;
}

.uploadActions {
  display: flex;
  gap: var(--space-sm);
  margin-top: var(--space-sm);
}
