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
}
