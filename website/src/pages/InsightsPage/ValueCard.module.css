.card {
  display: grid;
  grid-template: 1fr / 100%;
  gap: var(--space-md);
  padding: clamp(var(--space-xl), 2vw, var(--space-xxxl));
  border-radius: var(--radius-card);
  background: linear-gradient(
    135deg,
    var(--color-primary),
    color-mix(in srgb, var(--color-primary), var(--color-text) 40%)
  );
  box-shadow: var(--shadow-medium);
  color: var(--color-on-primary);
  font: var(--font-footnote);
  container-type: inline-size;
}

.headline {
  display: flex;
  align-items: center;
  justify-content: space-between;

  h2 {
    font: var(--font-overline);
    letter-spacing: var(--tracking-overline);
    text-transform: uppercase;
  }

  strong {
    display: block;
    margin-block: var(--space-xs) var(--space-sm);
    font: var(--font-figure-large);
    font-size: clamp(1.75rem, 8cqw, 3.25rem);
    letter-spacing: var(--tracking-figure-large);
    line-height: 1.15;
  }
}

.photos {
  display: grid;
  margin: 0 10cqw 3cqw;

  div {
    grid-area: 1 / 1;
    width: 13cqw;
    border: 0.45cqw solid var(--color-surface);
    border-radius: 1.8cqw;
    background: var(--color-surface);
    box-shadow: var(--shadow-large);
  }

  div:nth-child(1) {
    z-index: 1;
  }

  div:nth-child(2) {
    transform: translate(-68%, 6%) rotate(-9deg);
  }

  div:nth-child(3) {
    transform: translate(68%, 6%) rotate(9deg);
  }
}

.amounts {
  display: grid;
  grid-template-columns: auto 1fr auto;
  gap: var(--space-sm) var(--space-md);

  div,
  dd {
    display: grid;
    grid-column: 1 / -1;
    grid-template-columns: subgrid;
    align-items: center;
  }

  dd {
    grid-column-start: 2;
    font: var(--font-label);
    text-align: right;
  }

  div + div .track span {
    opacity: 0.6;
  }
}

.track {
  border-radius: var(--radius-pill);
  background: color-mix(in srgb, currentColor 16%, transparent);

  span {
    display: block;
    height: 10px;
    border-radius: inherit;
    background: currentColor;
  }
}
