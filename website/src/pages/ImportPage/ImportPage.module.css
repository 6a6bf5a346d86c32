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
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: var(--space-md);
  padding-block: var(--space-md);
  border-top: var(--hairline);
  background: var(--color-background);
}

.actions > :last-child {
  flex: 1;
  max-width: 24rem;
}
