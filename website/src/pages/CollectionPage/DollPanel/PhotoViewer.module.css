.viewer[open] {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  background: var(--color-background);
  color: var(--color-text);
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-lg);
  padding: var(--space-md) var(--page-gutter);

  div {
    min-width: 0;
  }

  h2 {
    overflow: hidden;
    font: var(--font-sheet-title);
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  p {
    color: var(--color-text-secondary);
    font: var(--font-footnote);
  }
}

.stage {
  position: relative;
  flex: 1;
  min-height: 0;

  [role='img'] {
    outline-offset: -2px;
    cursor: grab;
  }

  img {
    position: absolute;
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
}

.failure {
  position: absolute;
  inset: var(--space-lg) var(--space-lg) auto;
  display: flex;
  justify-content: center;
}

.zoomButtons {
  position: absolute;
  right: var(--page-gutter);
  bottom: var(--space-lg);
  display: grid;
  gap: var(--space-sm);
}

.footer {
  display: flex;
  justify-content: center;
  gap: var(--space-sm);
  padding: var(--space-md);
}
