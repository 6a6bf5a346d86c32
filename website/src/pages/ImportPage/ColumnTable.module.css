.columns {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
}

.columns th {
  padding: 0;
  font: var(--font-body-strong);
  text-align: start;
  overflow-wrap: anywhere;
}

.columns thead th {
  font: var(--font-overline);
  letter-spacing: var(--tracking-overline);
  text-transform: uppercase;
  color: var(--color-text-secondary);
}

.columns thead td {
  width: 1.75rem;
}

.columns thead th:last-child {
  width: 58%;
}

.columns tbody tr + tr {
  border-top: var(--hairline);
}

.columns tbody td {
  padding: var(--space-sm) 0;
}

.columns tbody td:first-of-type {
  color: var(--color-text-secondary);
}

.columns th p {
  overflow: hidden;
  padding-inline-end: var(--space-md);
  font: var(--font-footnote);
  color: var(--color-text-secondary);
  text-overflow: ellipsis;
  white-space: nowrap;
}
