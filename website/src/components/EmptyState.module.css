.state {
  display: grid;
  justify-items: center;
  gap: var(--space-sm);
  width: min(100%, 24rem);
  margin: auto;
  padding: var(--space-xxxl) var(--space-lg);
  text-align: center;

  h2 {
    margin-top: var(--space-lg);
    font: var(--font-doll-title-large);
  }

  p {
    color: var(--color-text-secondary);
    overflow-wrap: anywhere;
    text-wrap: balance;
  }
}

.icon {
  --icon-size: 2.25rem;

  display: grid;
  place-items: center;
  width: 88px;
  height: 104px;
  border-radius: 44px 44px var(--radius-thumbnail) var(--radius-thumbnail);
  background: var(--color-surface-muted);
  color: var(--color-primary);
}

.illustration {
  width: 100%;
  margin-bottom: var(--space-lg);
}

.domes {
  position: relative;
  display: grid;
  grid-template-columns: 3fr 5fr 3fr;
  align-items: end;
  gap: var(--space-md);
  padding-inline: var(--space-lg);

  div {
    padding: 35% 12% 4%;
    border: 1px dashed var(--color-shelf-top);
    border-bottom: 0;
    border-radius: var(--radius-pill) var(--radius-pill) 0 0;
    color: color-mix(in srgb, var(--color-shelf-top) 40%, transparent);
  }

  [data-position='center'] {
    border: 5px solid var(--color-surface);
    border-bottom: 0;
    background: var(--color-surface-muted);
    box-shadow: var(--shadow-small);
    color: color-mix(in srgb, var(--color-shelf-top), var(--color-shelf-edge) 40%);
  }
}

.actions {
  display: grid;
  gap: var(--space-xs);
  width: min(100%, 16rem);
  margin-top: var(--space-lg);
}
