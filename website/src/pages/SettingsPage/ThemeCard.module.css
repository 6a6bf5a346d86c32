.themes {
  display: grid;
  grid-template-columns: repeat(5, minmax(0, 1fr));
  gap: clamp(6px, 1.2vw, var(--space-lg));

  label {
    position: relative;
    display: grid;
    gap: 6px;
    color: var(--color-text-secondary);
    font: var(--font-caption);
    text-align: center;

    @media (width >= 37.5rem) {
      font: var(--font-label);
    }
  }

  input {
    position: absolute;
    z-index: 1;
    width: 100%;
    height: 100%;
    opacity: 0;

    &:enabled {
      cursor: pointer;
    }
  }

  label:has(:checked) {
    color: var(--color-text);
  }

  label:has(:focus-visible) {
    border-radius: var(--radius-input);
    outline: var(--focus-ring);
    outline-offset: 3px;
  }
}

.tile {
  position: relative;
  padding: max(24px, 14%) 22% 12%;
  border: 2px solid var(--color-border);
  border-radius: var(--radius-input);
  background: linear-gradient(var(--color-background), var(--color-surface-muted));
  color: var(--color-primary);

  &::after {
    content: '';
    display: block;
    height: 5px;
    margin: -3px -22% 0;
    border-radius: var(--radius-xs);
    background: var(--color-shelf-edge);
  }

  :checked + & {
    border-color: var(--color-primary);
  }
}

.mark {
  --icon-size: 0.75rem;

  position: absolute;
  top: 4%;
  right: 5%;
  display: grid;
  padding: var(--space-xs);
  border-radius: 50%;
  background: var(--color-surface);

  :checked + * > & {
    background: var(--color-primary);
    color: var(--color-on-primary);
  }
}
