.rows,
.columns {
  font: var(--font-footnote);

  a {
    --bar-color: color-mix(in srgb, var(--color-primary) 60%, var(--color-shelf-top));

    position: relative;
    border-radius: var(--radius-thumbnail);

    &[data-is-longest='true'] {
      --bar-color: var(--color-primary);
    }

    &:hover {
      --bar-color: var(--color-accent);
    }
  }

  b {
    font: var(--font-label);
  }
}

.label {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.rows {
  display: grid;
  grid-template-columns: fit-content(40%) 1fr auto;
  column-gap: var(--space-md);

  li,
  a {
    display: grid;
    grid-column: 1 / -1;
    grid-template-columns: subgrid;
    align-items: center;
  }

  a {
    min-height: 2rem;

    @media (pointer: coarse) {
      min-height: var(--size-touch-target);
    }
  }

  b {
    text-align: right;
  }

  .bar {
    border-radius: var(--radius-pill);
    background: var(--color-surface-muted);

    &::before {
      content: '';
      display: block;
      width: calc(var(--fraction) * 100%);
      height: 10px;
      border-radius: inherit;
      background: var(--bar-color);
    }
  }
}

.columns {
  display: flex;
  flex: 1;
  align-items: end;

  li {
    flex: 1;
    min-width: 0;
  }

  a {
    display: flex;
    flex-direction: column-reverse;
    align-items: center;
    gap: var(--space-xs);
    height: 12.5rem;
  }

  .label {
    overflow: visible;
    color: var(--color-text-secondary);
    font: var(--font-caption);
  }

  .bar {
    width: min(70%, 2rem);
    height: calc(2px + var(--fraction) * 9.5rem);
    border-radius: 1rem 1rem var(--radius-xs) var(--radius-xs);
    background: var(--bar-color);
  }
}
