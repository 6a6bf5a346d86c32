.silhouette {
  display: block;
  width: 100%;
  aspect-ratio: var(--photo-aspect-ratio);
  background: currentColor;
  mask: url('../assets/doll-silhouette.svg') center / contain no-repeat;
}
