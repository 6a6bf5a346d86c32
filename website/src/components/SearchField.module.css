.search {
  display: flex;
  align-items: center;
  height: var(--size-touch-target);
  padding-left: 14px;
  border: 1px solid var(--color-input-border);
  border-radius: var(--radius-pill);
  background: var(--color-surface);
  color: var(--color-text-secondary);

  &:has(input:focus) {
    outline: var(--focus-ring);
    outline-offset: -1px;
  }

  input {
    flex: 1;
    width: 0;
    height: 100%;
    padding-inline: var(--space-sm);
    border: 0;
    outline: 0;
    background: none;
    color: var(--color-text);
    text-overflow: ellipsis;

    &::placeholder {
      color: var(--color-text-secondary);
    }

    &::-webkit-search-cancel-button {
      display: none;
    }

    @media (pointer: coarse) {
      font-size: 1rem;
    }
  }

  button {
    display: grid;
    place-items: center;
    width: var(--size-touch-target);
    height: 100%;
    border-radius: inherit;
    outline-offset: -4px;
    color: var(--color-primary);
  }
}
