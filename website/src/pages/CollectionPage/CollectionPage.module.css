.page {
  position: relative;
  display: flex;
  flex: 1;
  min-height: 0;
}

.list {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow-y: auto;
  container-type: inline-size;

  /* The panel covers the list, which must not take the focus meanwhile. */
  @media (width < 47.5rem) {
    &:not(:last-child) {
      visibility: hidden;
    }
  }
}

.header {
  display: grid;
  grid-template-columns: 100%;
  gap: 14px;
  padding: clamp(var(--space-lg), 2vw, 26px) var(--page-gutter) 14px;

  &[data-has-toolbar='true'] {
    border-bottom: var(--hairline);
  }

  @container (width < 36rem) {
    gap: var(--space-sm);
    padding: var(--space-md) var(--space-lg) 10px;

    && h1 {
      font: var(--font-doll-title-large);
    }

    && h1 + p {
      flex-basis: 100%;
      font: var(--font-footnote);
    }
  }
}

.skeleton {
  padding: var(--space-xl) var(--page-gutter);
  overflow: hidden;
}
