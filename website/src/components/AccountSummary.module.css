.account {
  display: flex;
  align-items: center;
  gap: 10px;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5rem;
  height: 2.5rem;
  border-radius: 50%;
  background: var(--color-primary);
  color: var(--color-on-primary);
  font: var(--font-doll-title);
  text-transform: uppercase;
}

.text {
  flex: 1;
  min-width: 0;

  strong {
    display: block;
    overflow: hidden;
    font: var(--font-label);
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  p {
    color: var(--color-text-secondary);
    font: var(--font-caption);
  }

  [data-is-synced='true'] {
    color: var(--color-success);
  }
}
