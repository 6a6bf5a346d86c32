.banner {
  composes: tone from './tone.module.css';
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-button);
  font-size: 1.125rem;
}

.text {
  flex: 1;
  min-width: 0;
  color: var(--color-text);
  font: var(--font-footnote);

  > strong {
    color: var(--tone-color);
    font: var(--font-label);
  }
}
