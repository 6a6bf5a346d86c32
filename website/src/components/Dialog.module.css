.dialog {
  --dialog-padding: var(--space-xxl);

  width: 34rem;
  max-width: calc(100vw - 2 * var(--space-xxl));
  max-height: none;
  margin: auto;
  padding: 0;
  border: 0;
  border-radius: var(--radius-sheet);
  background: var(--color-surface);
  box-shadow: var(--shadow-large);
  color: var(--color-text);
  font: var(--font-body);
  animation: fade-in 160ms ease-out;

  &[data-size='small'] {
    width: 27rem;
  }

  &[data-size='large'] {
    width: 48rem;
  }

  &::backdrop {
    background: var(--color-scrim);
    animation: fade-in 160ms ease-out;
  }

  @media (width < 37.5rem) {
    &[data-size] {
      --dialog-padding: var(--space-lg);

      width: 100%;
      max-width: none;
      margin-bottom: 0;
      padding-bottom: env(safe-area-inset-bottom);
      border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
    }
  }
}

.layout {
  display: flex;
  flex-direction: column;
  max-height: calc(100dvh - 2 * var(--dialog-padding));
}

.header {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: var(--space-xs) var(--space-lg);
  padding: var(--space-xl) var(--dialog-padding) var(--space-sm);

  h2 {
    font: var(--font-sheet-title);
  }

  p {
    grid-column: 1 / -1;
    color: var(--color-text-secondary);
  }
}

.body {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-lg);
  padding: var(--space-xs) var(--dialog-padding) var(--dialog-padding);
  overflow-y: auto;
}

.footer {
  display: flex;
  flex-wrap: wrap-reverse;
  gap: var(--space-sm);
  padding: var(--space-lg) var(--dialog-padding);

  .body + & {
    border-top: var(--hairline);
  }

  > * {
    flex: 1 1 auto;
  }

  > :last-child {
    flex-grow: 2;
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
