.summary {
  color: var(--color-text-secondary);
  font: var(--font-footnote);
}

.results {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 21rem), 1fr));
  gap: var(--space-lg);
}

.result {
  display: grid;
  align-content: space-between;
  gap: var(--space-md);
  padding: 14px;
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-small);
}

.actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: var(--space-sm);

  && > * {
    padding-inline: var(--space-sm);
  }
}
