.skeleton {
  display: grid;
  gap: var(--space-lg);
  animation: pulse 900ms ease-in-out infinite alternate;

  div {
    border-radius: var(--radius-button);
    background: var(--color-border);
  }

  &[data-shape='tile'] {
    grid-template-columns: repeat(auto-fill, minmax(clamp(96px, 10vw, 148px), 1fr));
    gap: 64px var(--space-xl);

    div {
      aspect-ratio: var(--photo-aspect-ratio);
    }
  }

  &[data-shape='row'] div {
    height: 72px;
  }

  &[data-shape='card'] {
    grid-template-columns: repeat(auto-fill, minmax(min(100%, 320px), 1fr));

    div {
      height: 160px;
    }
  }
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}
