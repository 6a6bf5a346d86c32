.row {
  display: flex;
  flex-wrap: wrap;
  row-gap: var(--space-md);

  div {
    display: flex;
    flex: 1 1 0;
    flex-direction: column-reverse;
    justify-content: start;
    padding-inline: var(--space-xs);
    text-align: center;
  }

  &[data-is-compact='true'] dd {
    font: var(--font-heading);
  }

  div + div {
    border-left: var(--hairline);
  }

  dt {
    color: var(--color-text-secondary);
    font: var(--font-caption);
  }

  dd {
    font: var(--font-figure);
    letter-spacing: var(--tracking-figure);
    white-space: nowrap;

    &[data-tone='success'] {
      color: var(--color-success);
    }

    &[data-tone='danger'] {
      color: var(--color-danger);
    }
  }
}
