.badge {
  composes: tone from './tone.module.css';
  display: inline-flex;
  align-items: center;
  gap: var(--space-xs);
  width: fit-content;
  padding: var(--space-xs) 9px;
  border-radius: var(--radius-pill);
  font: var(--font-caption);
  font-weight: 600;
}
