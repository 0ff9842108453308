/* The variables come from the theme. */

/* A change inside is laid out without the page around it. */
.list {
  position: absolute;
  inset: 0;
  overflow: hidden auto;
  contain: strict;
  /* Typing scrolls to the caret, and this brings the rest of its field with it. */
  scroll-padding-top: var(--space-xxl);
}

.list,
.list-column {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
}

.list div {
  box-sizing: border-box;
}

.result {
  position: relative;
  border-top: 1px solid var(--line);
}

.result button {
  display: block;
  border: 0;
  border-radius: var(--radius-md);
  background: none;
  cursor: pointer;
}

.result button:focus-visible {
  outline-offset: -2px;
}

.result button:active {
  opacity: var(--pressed);
}

.result-open {
  width: calc(100% + var(--space-sm) - var(--size-target));
  margin-left: calc(-1 * var(--space-sm));
  padding: var(--space-md) 0 var(--space-md) var(--space-sm);
  color: var(--text);
  overflow-wrap: anywhere;
}

.result-open > span {
  display: block;
}

.result-detail {
  margin-top: var(--space-xxs);
  color: var(--muted);
}

.result-menu {
  position: absolute;
  top: calc(50% - var(--size-target) / 2);
  right: 0;
  padding: 0;
  color: var(--muted);
}

.result-menu svg {
  display: block;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-width: 3.3;
}
