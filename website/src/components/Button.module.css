.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: var(--size-touch-target);
  padding: var(--space-xs) var(--space-lg);
  border-radius: var(--radius-pill);
  background: var(--button-background);
  color: var(--button-color);
  font: var(--font-label);
  text-align: center;
  transition:
    background-color 120ms,
    scale 120ms;

  &[data-size='large'] {
    gap: var(--space-sm);
    min-height: var(--size-button);
    padding-inline: var(--space-xl);
    border-radius: var(--radius-button);
    font: var(--font-body-strong);
  }

  &[data-variant='primary'] {
    --button-background: var(--color-primary);
    --button-color: var(--color-on-primary);
  }

  &[data-variant='secondary'] {
    --button-background: var(--color-surface-muted);
    --button-color: var(--color-primary);
  }

  &[data-variant='outline'] {
    --button-background: var(--color-surface);
    --button-color: var(--color-text);

    border: var(--hairline);
  }

  &[data-variant='danger'] {
    --button-background: color-mix(in srgb, var(--color-danger) 12%, var(--color-surface));
    --button-color: var(--color-danger);
  }

  &[data-variant='text'] {
    --button-background: transparent;
    --button-color: var(--color-primary);

    padding-inline: var(--space-sm);
  }

  &[data-shape='round'] {
    --button-color: var(--color-text);
    --icon-size: 1.25rem;

    flex: none;
    width: var(--size-touch-target);
    padding: 0;
  }

  &:hover:not(:disabled) {
    background: color-mix(in srgb, var(--button-background), var(--color-text) 6%);
  }

  &:active:not(:disabled) {
    scale: 0.97;
  }

  &:disabled {
    opacity: 0.45;
  }
}

.spinner {
  flex: none;
  width: 1.1em;
  height: 1.1em;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: rotate 700ms linear infinite;
}

@keyframes rotate {
  to {
    rotate: 1turn;
  }
}
