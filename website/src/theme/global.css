/* The layer gives every CSS module precedence over these defaults, whatever the import order. */
@layer defaults {
  *,
  *::before,
  *::after {
    box-sizing: border-box;
    margin: 0;
  }

  /* The `font` shorthand resets this property, and Playfair Display has old-style figures. */
  * {
    font-variant-numeric: lining-nums !important;
    scrollbar-width: thin;
  }

  html {
    --focus-ring: 2px solid var(--color-primary);
    --hairline: 1px solid var(--color-border);
    --page-gutter: clamp(var(--space-lg), 2.4vw, var(--space-xxxl));

    color-scheme: var(--color-scheme);
    accent-color: var(--color-primary);
    scrollbar-color: var(--color-input-border) transparent;
    -webkit-tap-highlight-color: transparent;
  }

  body {
    background: var(--color-background);
    color: var(--color-text);
    font: var(--font-body);
    overflow-wrap: break-word;
    -webkit-font-smoothing: antialiased;
  }

  h1,
  h2,
  h3,
  button,
  input,
  select,
  textarea {
    color: inherit;
    font: inherit;
  }

  button,
  fieldset,
  legend,
  ol,
  ul {
    min-width: 0;
    padding: 0;
    border: 0;
    background: none;
    list-style: none;
  }

  button:enabled {
    cursor: pointer;
  }

  a {
    color: inherit;
    text-decoration: none;
  }

  p {
    text-wrap: pretty;
  }

  img {
    display: block;
  }

  :focus-visible {
    outline: var(--focus-ring);
    outline-offset: 2px;
  }

  .visually-hidden {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
    white-space: nowrap;
  }

  @media (prefers-reduced-motion: reduce) {
    *,
    ::before,
    ::after,
    ::backdrop {
      animation: none !important;
      transition: none !important;
    }
  }
}
