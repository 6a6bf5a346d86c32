.entries {
  display: grid;
  gap: var(--space-md);

  li {
    display: grid;
    gap: var(--space-md);
    padding: var(--space-lg);
    border-radius: var(--radius-button);
    background: var(--color-background);
  }

  li > button {
    justify-self: start;
  }
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: var(--space-md);
  color: var(--color-text-secondary);
  font: var(--font-footnote);

  h3 {
    color: var(--color-text);
    font: var(--font-body-strong);
  }
}

.changes {
  --icon-size: 1em;

  display: grid;
  gap: 6px;
  font: var(--font-footnote);

  > div {
    display: grid;
    grid-template-columns: 6.5rem minmax(0, 1fr);
  }

  dt,
  del {
    color: var(--color-text-secondary);
  }

  dd {
    position: relative;
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: var(--space-xxs) 6px;
    font-weight: 500;
  }

  del {
    font-weight: 400;
  }
}
