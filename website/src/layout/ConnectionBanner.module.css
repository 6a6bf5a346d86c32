.banner {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-xxs) var(--space-sm) var(--space-xxs) var(--page-gutter);
  background: var(--color-text);
  color: var(--color-background);

  p {
    display: flex;
    flex: 1;
    flex-wrap: wrap;
    column-gap: var(--space-md);
    font: var(--font-footnote);
  }

  strong,
  button {
    font: var(--font-label);
  }

  button {
    min-height: var(--size-touch-target);
    padding-inline: var(--space-lg);
    border-radius: var(--radius-pill);
    outline-color: currentColor;
    outline-offset: -4px;
  }
}
