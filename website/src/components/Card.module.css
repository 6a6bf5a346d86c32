.card {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  min-width: 0;
  padding: clamp(var(--space-lg), 2vw, var(--space-xl));
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-small);
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  color: var(--color-text-secondary);
  font: var(--font-footnote);

  h2 {
    color: var(--color-text);
    font: var(--font-heading);
  }
}
