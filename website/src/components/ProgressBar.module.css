.track {
  flex: none;
  width: 100%;
  height: 8px;
  border-radius: var(--radius-pill);
  background: var(--color-surface-muted);

  div {
    height: 100%;
    border-radius: inherit;
    background: var(--color-primary);
    transition: width 200ms;
  }
}
