.icon {
  display: inline-flex;
  flex: none;
  width: 1em;
  height: 1em;
  font-size: var(--icon-size, 1.25em);
  pointer-events: none;
}
