.panel {
  --panel-padding: var(--space-xxl);

  display: flex;
  flex: none;
  flex-direction: column;
  width: clamp(24.5rem, 25vw, 30rem);
  border-left: var(--hairline);
  outline: 0;
  background: var(--color-surface);
  container-type: inline-size;

  @media (width < 47.5rem) {
    --panel-padding: max(var(--space-lg), 50vw - 15rem);

    position: absolute;
    inset: 0;
    width: auto;
    border-left: 0;
  }
}

.scroller {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-lg);
  padding: var(--space-xxl) var(--panel-padding) var(--space-lg);
  overflow-y: auto;
}

.topButtons {
  position: absolute;
  right: var(--panel-padding);
  z-index: 1;
  display: flex;
  gap: var(--space-sm);
}

.section {
  margin-top: calc(-1 * var(--space-sm));

  & + & {
    margin-top: 0;
    padding-top: var(--space-xs);
    border-top: var(--hairline);
  }
}

.sectionHeader {
  display: flex;
  align-items: center;
  min-height: var(--size-touch-target);
  margin-right: calc(-1 * var(--space-sm));

  h3 {
    flex: 1;
    font: var(--font-heading);
  }
}

.details {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: var(--space-md);

  dt {
    color: var(--color-text-secondary);
    font: var(--font-caption);
  }

  dd {
    font-weight: 500;
  }

  [data-is-long-text='true'] {
    grid-column: 1 / -1;

    dd {
      font-weight: 400;
      white-space: pre-wrap;
    }
  }
}

.actions {
  display: flex;
  gap: 10px;
  padding: var(--space-md) var(--panel-padding) clamp(var(--space-md), 2vw, var(--space-xxl));
  border-top: var(--hairline);

  && > * {
    flex: 1 1 auto;
    padding-inline: var(--space-md);
  }
}
