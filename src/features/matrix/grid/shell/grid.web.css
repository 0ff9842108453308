/* The variables come from the theme. */

/* A flex item can't be laid out without the page around it, so the grid sits in a frame. */
.matrix-frame {
  position: relative;
  flex: 1 1 0;
}

.matrix {
  position: absolute;
  inset: 0;
  overflow: auto;
  overscroll-behavior: none;
  overflow-anchor: none;
  contain: strict;
}

.matrix-pinned {
  position: sticky;
  left: 0;
}

.matrix-headings {
  position: sticky;
  top: 0;
  z-index: 1;
  hyphens: auto;
  background: var(--background);
}

.matrix-row {
  /* A change to one row then repaints no other. */
  contain: content;
  border-bottom: 1px solid var(--line);
  background: var(--background);
}

.matrix-row[data-highlighted='true'] {
  background: var(--surface);
}

body .matrix :is(button, [role='columnheader']):focus-visible {
  outline-offset: -2px;
}

/* react-native-web makes every view and text a paint layer, which each frame of a scroll walks. */
.matrix [dir],
.matrix [role='rowheader'] *,
.matrix-headings [role='columnheader'] {
  position: static;
  z-index: auto;
}

.matrix [role='rowheader'] + * {
  contain: size layout;
}

/* The words of the pass change at every tap, and their boxes never do. */
[data-testid='pass-header'],
[data-testid='pass-prompt'] {
  contain: size layout;
}

/* A row's title reaches behind its scores, which a ring would strike through. Its icon takes it. */
body .matrix [role='rowheader'] button:has(> [aria-hidden]:last-child):focus-visible {
  outline: none;
}

.matrix [role='rowheader'] button:focus-visible > [aria-hidden]:last-child {
  outline: 2px solid var(--accent);
  outline-offset: 4px;
  border-radius: 4px;
}
