/* Stays in view when the form is scrolled to its end. */
.problem {
  position: sticky;
  top: 0;
  z-index: 1;
}

.fields {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 14px var(--space-md);
}

.fullWidth {
  grid-column: 1 / -1;

  &:empty {
    display: none;
  }
}

.wide {
  @media (width < 37.5rem) {
    grid-column: 1 / -1;
  }
}
