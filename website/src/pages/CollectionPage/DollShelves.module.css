.wall {
  position: relative;

  li {
    position: absolute;
    display: grid;
    grid-template-columns: 100%;
    justify-items: center;
  }
}

.shelf {
  position: absolute;
  inset-inline: var(--space-sm);
}

.tile {
  width: 100%;
  outline: 0;
}

.frame {
  position: relative;
  border-radius: var(--radius-thumbnail) var(--radius-thumbnail) 3px 3px;
  box-shadow:
    3px 1px 8px rgb(from var(--color-scrim) r g b / 18%),
    0 0 0 1px rgb(from var(--color-scrim) r g b / 5%);
  transform-origin: bottom;
  transition: scale 140ms;

  .tile:hover & {
    scale: 1.025;
  }

  .tile:active & {
    scale: 0.99;
  }

  .tile:focus-visible & {
    outline: 3px solid var(--color-text);
    outline-offset: 2px;
  }

  .tile[aria-current] &::after {
    content: '';
    position: absolute;
    inset: 0;
    border: 3px solid var(--color-primary);
    border-radius: inherit;
  }
}

.caption {
  height: 3.25rem;
  margin: var(--space-xl) -4px 0;
  text-align: center;

  strong {
    display: -webkit-box;
    overflow: hidden;
    font: var(--font-doll-caption);
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }

  p {
    display: flex;
    justify-content: center;
    margin: var(--space-xxs) 3px 0;
    color: var(--color-text-secondary);
    font: var(--font-caption);
    white-space: pre;
  }

  /* A long brand is shortened, so that the year stays visible. */
  span {
    overflow: hidden;
    text-overflow: ellipsis;
  }
}

.quantity {
  position: absolute;
  top: 6px;
  left: 6px;
  padding: var(--space-xs) 7px;
  border-radius: var(--radius-pill);
  background: var(--color-surface);
  font: var(--font-caption);
  font-weight: 600;
}
