.rejectedRows {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 10rem), 1fr));
  gap: var(--space-xxs) var(--space-lg);
  margin: var(--space-sm) 0 0;
  padding: 0;
  list-style: none;
}

.sharedFields {
  display: grid;
  gap: var(--space-sm);
  margin: 0;
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-button);
  background: var(--color-background);
}

.sharedFields div {
  display: grid;
  grid-template-columns: 6.5rem minmax(0, 1fr);
  gap: var(--space-md);
}

.sharedFields dt {
  font: var(--font-label);
}

.sharedFields dd {
  margin: 0;
  font: var(--font-footnote);
  color: var(--color-text-secondary);
  overflow-wrap: anywhere;
}

.dolls {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-md);
  margin: 0;
  padding: 0;
  list-style: none;
}

.dolls li + li {
  padding-top: var(--space-md);
  border-top: var(--hairline);
}

.badges {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs);
}

.notice {
  padding-block: var(--space-xs);
}
