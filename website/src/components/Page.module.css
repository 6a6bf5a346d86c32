.scroller {
  position: relative;
  flex: 1;
  min-height: 0;
  overflow-y: auto;
}

.content {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  max-width: 84rem;
  min-height: 100%;
  margin-inline: auto;
  padding: clamp(var(--space-lg), 2vw, 26px) var(--page-gutter) var(--space-xxxl);

  &[data-width='narrow'] {
    max-width: 52rem;
  }
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
  min-height: var(--size-touch-target);

  > :not(.heading) {
    flex: none;
  }
}

.heading {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 14px;

  h1 {
    font: var(--font-screen-title);
    letter-spacing: var(--tracking-screen-title);
  }

  p {
    color: var(--color-text-secondary);
  }
}
