.hero {
  display: grid;
  grid-template-columns: 49% minmax(0, 1fr);
  align-items: start;
  gap: var(--space-lg);
}

.photo {
  position: relative;
  border-radius: var(--radius-button);
  box-shadow: var(--shadow-medium);

  &:is(button) {
    cursor: zoom-in;
  }

  /* Shows the whole photo, whatever its aspect ratio. */
  img {
    object-fit: contain;
  }
}

.zoomHint {
  --icon-size: 1rem;

  position: absolute;
  right: var(--space-sm);
  bottom: var(--space-sm);
  display: grid;
  padding: 6px;
  border-radius: 50%;
  background: var(--color-surface);
}

.name {
  display: grid;
  align-self: end;
  gap: 6px;
  padding-top: calc(var(--size-touch-target) + var(--space-sm));
  overflow-wrap: anywhere;

  p {
    color: var(--color-accent);
    font: var(--font-overline);
    letter-spacing: var(--tracking-overline);
    text-transform: uppercase;
  }

  h2 {
    font: var(--font-doll-title-large);
    font-size: clamp(1.25rem, 7cqw, 2rem);
    letter-spacing: var(--tracking-doll-title-large);
    line-height: 1.2;

    &[data-is-long='true'] {
      font: var(--font-doll-title);
    }
  }
}

.figures {
  padding: var(--space-md) 0;
  border-radius: var(--radius-button);
  background: var(--color-background);
}
