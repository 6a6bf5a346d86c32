.page {
  display: grid;
  min-height: 100dvh;

  @media (width >= 53.75rem) {
    grid-template-columns: 6fr 5fr;
  }
}

.wall {
  composes: wall from '../../components/wall.module.css';
  display: grid;
  align-content: center;
  justify-items: center;
  gap: 4dvh;
  padding: var(--space-xxxl) var(--space-lg);

  --shelf-width: min(100%, 44dvh);

  @media (width >= 53.75rem) {
    --shelf-width: min(88%, 72dvh);
  }
}

.upper {
  width: calc(var(--shelf-width) * 0.74);
}

.lower {
  width: var(--shelf-width);

  .domes {
    grid-template-columns: 2fr 3fr 2fr;
  }
}

.domes {
  position: relative;
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  align-items: end;
  column-gap: 3%;
  padding-inline: 3.5%;

  img {
    width: 100%;
    aspect-ratio: 0.68;
    border: clamp(4px, 0.5vw, 8px) solid var(--color-surface);
    border-bottom: 0;
    border-radius: var(--radius-pill) var(--radius-pill) 0 0;
    box-shadow: var(--shadow-small);
    object-fit: cover;
  }
}

.welcome {
  display: grid;
  gap: var(--space-lg);
  width: min(100%, 25rem);
  margin: auto;
  padding: var(--space-xxl);

  h1 {
    font: var(--font-display);
    letter-spacing: var(--tracking-display);
    text-align: center;

    @media (width >= 53.75rem) {
      font-size: 4.5rem;
      line-height: 1.1;
    }
  }
}

.tagline {
  margin-bottom: 2dvh;
  color: var(--color-text-secondary);
  font-size: 1.0625rem;
  line-height: 1.45;
  text-align: center;
  text-wrap: balance;
}

.note {
  --icon-size: 1.375rem;

  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding-inline: var(--space-sm);
  color: var(--color-text-secondary);
  font: var(--font-footnote);
}
