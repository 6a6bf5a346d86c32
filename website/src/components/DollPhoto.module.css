.photo {
  display: block;
  width: 100%;
  aspect-ratio: var(--photo-aspect-ratio);
  border-radius: inherit;
  background: var(--color-surface-muted);
  object-fit: cover;

  text {
    font: var(--font-caption);
    font-size: 9.5px;
  }
}
