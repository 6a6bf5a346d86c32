.steps {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: var(--space-sm);
  margin: 0;
  padding: 0;
  list-style: none;
  font: var(--font-footnote);
  color: var(--color-text-secondary);
}

.steps li::before {
  content: '';
  display: block;
  height: 4px;
  margin-bottom: var(--space-sm);
  border-radius: var(--radius-pill);
  background: var(--color-border);
}

.steps li[data-reached='true']::before {
  background: var(--color-primary);
}

.steps li[aria-current] {
  font: var(--font-label);
  color: var(--color-primary);
}

.footnote {
  font: var(--font-footnote);
  color: var(--color-text-secondary);
}

.actions {
  position: sticky;
  bottom: var(--space-lg);
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-lg);
  border: var(--hairline);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-medium);
}

.actions p {
  flex: 1 1 14rem;
}
