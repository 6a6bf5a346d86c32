.layout {
  display: flex;
  height: 100dvh;

  @media (width < 62.5rem) {
    flex-direction: column-reverse;
  }
}

.content {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
  outline: 0;
}

.skipLink {
  position: fixed;
  top: var(--space-sm);
  left: var(--space-sm);
  z-index: 10;
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-pill);
  background: var(--color-primary);
  color: var(--color-on-primary);
  font: var(--font-label);

  &:not(:focus) {
    translate: 0 -200%;
  }
}
