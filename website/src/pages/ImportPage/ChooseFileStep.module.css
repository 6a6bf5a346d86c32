.dropZone {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-xxl) var(--space-lg);
  border: 2px dashed var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  text-align: center;
}

.dropZone[data-dragged-over='true'] {
  border-color: var(--color-primary);
  background: var(--color-surface-muted);
}

.dropZone h2 {
  font: var(--font-sheet-title);
}

.dropZone p {
  max-width: 28rem;
  color: var(--color-text-secondary);
}

.dropZone table {
  width: min(100%, 28rem);
  margin-block: var(--space-sm);
  overflow: hidden;
  border: var(--hairline);
  border-radius: var(--radius-thumbnail);
  border-spacing: 0;
  font: var(--font-footnote);
  color: var(--color-text-secondary);
  text-align: start;
}

.dropZone td {
  padding: var(--space-sm);
  border-top: var(--hairline);
}

.dropZone tr:first-child td {
  border-top: none;
  background: var(--color-surface-muted);
  font: var(--font-label);
  color: var(--color-primary);
}
