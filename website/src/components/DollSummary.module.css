.summary {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-width: 0;
}

.thumbnail {
  flex: none;
  width: var(--thumbnail-width, 54px);
  border-radius: var(--radius-thumbnail);
}

.text {
  display: grid;
  flex: 1;
  gap: var(--space-xxs);
  color: var(--color-text-secondary);
  font: var(--font-footnote);
  overflow-wrap: anywhere;

  strong {
    color: var(--color-text);
    font: var(--font-doll-title);
  }
}
