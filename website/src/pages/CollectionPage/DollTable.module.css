.table {
  width: 100%;
  border-spacing: 0;
  table-layout: fixed;
  font: var(--font-footnote);

  th,
  td {
    padding: 0 var(--space-md);
    border-bottom: var(--hairline);
    text-align: left;
    white-space: nowrap;
  }

  td {
    overflow: hidden;
    text-overflow: ellipsis;
  }

  tr > :first-child {
    padding-left: var(--page-gutter);
  }

  [data-numeric='true'] {
    text-align: right;
  }

  thead th {
    position: sticky;
    top: 0;
    z-index: 2;
    background: var(--color-surface);
    color: var(--color-text-secondary);
    font: var(--font-label);
  }

  thead button {
    --icon-size: 0.875rem;

    display: inline-flex;
    align-items: center;
    gap: var(--space-xs);
    min-height: 2.625rem;
    border-radius: var(--radius-xs);
    outline-offset: -2px;
    vertical-align: top;
  }

  [aria-sort] button,
  thead button:hover {
    color: var(--color-primary);
  }

  tbody tr {
    position: relative;

    &:hover {
      background: var(--color-background);
    }

    &:has([aria-current]) {
      background: var(--color-surface-muted);
    }
  }
}

.link {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  outline: 0;

  /* Extends the link over its row. */
  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }

  &:focus-visible::after {
    outline: var(--focus-ring);
    outline-offset: -2px;
  }
}

.thumbnail {
  flex: none;
  width: 2.625rem;
  border-radius: 7px;
}

.name {
  min-width: 0;

  strong,
  span {
    overflow: hidden;
    text-overflow: ellipsis;
  }

  strong {
    display: -webkit-box;
    font: var(--font-doll-title);
    font-size: 1rem;
    line-height: 1.25;
    white-space: normal;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }

  span {
    display: block;
    color: var(--color-text-secondary);
    font: var(--font-footnote);
  }
}

.action button {
  position: relative;
}
