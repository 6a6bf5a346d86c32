.section {
  display: grid;
  grid-template-columns: 100%;
  gap: var(--space-sm);

  & + & {
    padding-top: var(--space-lg);
    border-top: var(--hairline);
  }

  h3 {
    color: var(--color-text-secondary);
    font: var(--font-overline);
    letter-spacing: var(--tracking-overline);
    text-transform: uppercase;
  }

  > button {
    justify-self: start;
  }
}

.filter {
  display: grid;
  grid-template-columns: minmax(0, 4fr) minmax(0, 3fr) auto;
  gap: var(--space-sm) 6px;
  padding: 10px var(--space-xxs) 10px 10px;
  border-radius: var(--radius-button);
  background: var(--color-background);

  & + & {
    position: relative;
    margin-top: var(--space-xl);
  }

  & + &::before {
    content: 'AND';
    position: absolute;
    inset: -21px 0 auto;
    color: var(--color-text-secondary);
    font: var(--font-overline);
    letter-spacing: var(--tracking-overline);
    text-align: center;
  }
}

.values,
.suggestions {
  display: flex;
  grid-column: 1 / -1;
  gap: 6px;
  padding-right: var(--space-sm);
}

.values > * {
  flex: 1;
}

.suggestions {
  flex-wrap: wrap;
}

.sort {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);

  > :first-child {
    flex: 1 1 8rem;
  }
}
