.sidebar {
  flex: none;
  background: var(--color-surface);
}

.link {
  display: flex;
  flex: none;
  align-items: center;
  min-height: var(--size-touch-target);
  border-radius: var(--radius-input);
  outline-offset: -2px;

  &[aria-current] {
    color: var(--color-primary);
    font-weight: 600;
  }
}

.icon {
  --icon-size: 1.25rem;

  display: grid;
  place-items: center;
}

@media (width >= 62.5rem) {
  .sidebar {
    display: flex;
    flex-direction: column;
    width: 14.5rem;
    padding: var(--space-xxl) var(--space-lg) var(--space-xl);
    overflow-y: auto;
    border-right: var(--hairline);
  }

  .logo {
    display: flex;
    align-items: center;
    gap: var(--space-md);
    padding: var(--space-xs) var(--space-sm);
    border-radius: var(--radius-input);
    font: var(--font-doll-title-large);

    img {
      width: 40px;
      height: 40px;
      border-radius: var(--radius-thumbnail);
    }
  }

  .pages {
    display: grid;
    gap: var(--space-xs);
    margin-block: var(--space-xxl);
  }

  .link {
    gap: var(--space-md);
    padding-inline: var(--space-md);

    &:hover {
      background: var(--color-background);
    }

    &[aria-current] {
      background: var(--color-surface-muted);
    }

    small {
      color: var(--color-text-secondary);
      font: var(--font-footnote);
    }
  }

  .label {
    flex: 1;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .brands {
    min-height: 5rem;
    overflow-y: auto;

    p {
      padding: var(--space-sm) var(--space-md);
      color: var(--color-text-secondary);
      font: var(--font-overline);
      letter-spacing: var(--tracking-overline);
      text-transform: uppercase;
    }
  }

  .account {
    margin-top: auto;
    padding: var(--space-lg) var(--space-xs) 0;
    border-top: var(--hairline);
  }
}

@media (width < 62.5rem) {
  .sidebar {
    padding-bottom: env(safe-area-inset-bottom);
    border-top: var(--hairline);
  }

  .logo,
  .brands,
  .account,
  .link small {
    display: none;
  }

  .pages {
    display: flex;
    max-width: 36rem;
    margin-inline: auto;
  }

  .link {
    flex: 1;
    flex-direction: column;
    gap: var(--space-xxs);
    padding-block: 6px;
    color: var(--color-text-secondary);
    font: var(--font-caption);
  }

  .icon {
    width: 3.5rem;
    height: 1.875rem;
    border-radius: var(--radius-pill);

    [aria-current] > & {
      background: var(--color-surface-muted);
    }
  }
}
