.text {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.empty {
  color: var(--color-text-secondary);
  font-weight: 400;
}

.photos {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs);

  img {
    width: 54px;
    aspect-ratio: var(--photo-aspect-ratio);
    border-radius: var(--radius-thumbnail);
    background: var(--color-surface-muted);
    object-fit: cover;
  }
}
