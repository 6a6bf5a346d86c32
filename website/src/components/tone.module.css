/* Sets a text colour and its tinted background from the `data-tone` attribute. */
.tone {
  background: color-mix(in srgb, var(--tone-color) 10%, var(--color-surface));
  color: var(--tone-color);

  &[data-tone='neutral'] {
    --tone-color: var(--color-primary);

    background: var(--color-surface-muted);
  }

  &[data-tone='success'] {
    --tone-color: var(--color-success);
  }

  &[data-tone='accent'] {
    --tone-color: var(--color-accent);
  }

  &[data-tone='warning'] {
    --tone-color: var(--color-warning);
  }

  &[data-tone='danger'] {
    --tone-color: var(--color-danger);
  }
}
