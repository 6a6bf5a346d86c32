.region {
  position: fixed;
  inset: auto var(--space-lg) var(--space-xxl);
  z-index: 5;
  display: flex;
  justify-content: center;
  pointer-events: none;

  @media (width < 62.5rem) {
    bottom: calc(5.5rem + env(safe-area-inset-bottom));
  }

  /* Clear of the dialog's buttons. */
  dialog > & {
    inset-block: var(--space-sm) auto;
    inset-inline: 4.5rem;
  }

  /* A modal is open above this copy. */
  main:has(dialog[open]) > &,
  dialog:has(dialog[open]) > &,
  dialog:has(~ dialog[open]) > & {
    display: none;
  }
}

.toast {
  display: flex;
  align-items: center;
  max-width: 36rem;
  padding: var(--space-xs) var(--space-xs) var(--space-xs) var(--space-md);
  border-radius: var(--radius-button);
  background: var(--color-text);
  box-shadow: var(--shadow-large);
  color: var(--color-background);
  pointer-events: auto;

  p {
    padding: var(--space-sm);
    font: var(--font-footnote);
    overflow-wrap: anywhere;
  }

  button {
    display: grid;
    flex: none;
    place-items: center;
    min-width: var(--size-touch-target);
    min-height: var(--size-touch-target);
    padding-inline: var(--space-sm);
    border-radius: var(--space-md);
    outline-color: currentColor;
    outline-offset: -2px;
    font: var(--font-label);

    &:hover {
      background: color-mix(in srgb, currentColor 14%, transparent);
    }
  }
}
