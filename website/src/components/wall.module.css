/* The striped wall behind shelves. */
.wall {
  background:
    repeating-linear-gradient(
      90deg,
      transparent 0 14px,
      color-mix(in srgb, var(--color-surface) 30%, transparent) 14px 28px
    ),
    linear-gradient(
      color-mix(in srgb, var(--color-shelf-edge) 7%, var(--color-background)),
      color-mix(in srgb, var(--color-shelf-edge) 16%, var(--color-background))
    );
}
