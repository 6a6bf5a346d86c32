.toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);

  > [role='search'] {
    flex: 1 1 10rem;
  }

  @container (width < 36rem) {
    > [role='search'] {
      flex-basis: 100%;
    }

    > button[data-variant] {
      padding-inline: var(--space-md);
    }

    > [role='radiogroup'] {
      margin-left: auto;
    }
  }
}

.filters {
  display: flex;
  flex-basis: 100%;
  flex-wrap: wrap;
  gap: var(--space-sm);
  min-width: 0;

  @container (width < 36rem) {
    flex-wrap: nowrap;
    margin-block: calc(-1 * var(--space-xs));
    padding: var(--space-xs);
    overflow-x: auto;

    > * {
      flex: none;
    }
  }
}
