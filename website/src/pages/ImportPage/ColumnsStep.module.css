.option {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm) var(--space-lg);
  min-height: var(--size-touch-target);
}

.option > :first-child {
  flex: 1 1 10rem;
}

.option > :has(label + div) {
  flex: 0 1 max(45%, 15rem);
}

.option strong {
  font: var(--font-body-medium);
}

.option > :first-child p,
.columns p {
  font: var(--font-footnote);
  color: var(--color-text-secondary);
}

.option > :first-child p[role='alert'] {
  color: var(--color-danger);
}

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
  width: 2rem;
}

.columns thead th:last-child {
  width: max(45%, 9rem);
}

.columns tbody tr + tr {
  border-top: var(--hairline);
}

.columns tbody td {
  padding: var(--space-sm) 0;
  color: var(--color-text-secondary);
}

.columns th p {
  overflow: hidden;
  padding-inline-end: var(--space-md);
  text-overflow: ellipsis;
  white-space: nowrap;
}
