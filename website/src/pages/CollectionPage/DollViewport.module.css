.viewport {
  flex: 1;
  min-height: 16rem;
  overflow: hidden auto;
  overflow-anchor: none;
  contain: strict;
  scrollbar-gutter: stable;
}

.library {
  composes: viewport;
  composes: wall from '../../components/wall.module.css';
}

.list {
  composes: viewport;
  background: var(--color-surface);
}
