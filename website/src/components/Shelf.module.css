.shelf {
  margin-top: -6px;

  &::before,
  &::after {
    content: '';
    display: block;
  }

  &::before {
    height: var(--size-shelf-top);
    border-radius: 8px 8px 0 0;
    background: linear-gradient(
      color-mix(in srgb, var(--color-shelf-top), var(--color-shelf-edge) 45%),
      var(--color-shelf-top)
    );
  }

  &::after {
    height: var(--size-shelf-edge);
    border-radius: 0 0 var(--radius-xs) var(--radius-xs);
    background: linear-gradient(
      90deg,
      var(--color-shelf-edge),
      color-mix(in srgb, var(--color-shelf-edge), var(--color-shelf-top) 22%) 35%,
      var(--color-shelf-edge) 70%
    );
    box-shadow: var(--shadow-medium), var(--shadow-small);
  }
}
