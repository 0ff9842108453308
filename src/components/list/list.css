/* The colour variables come from the theme. */

/* A change inside is laid out without the page around it. */
.list {
  position: absolute;
  inset: 0;
  overflow: hidden auto;
  contain: strict;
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
  border-radius: 12px;
  background: none;
  cursor: pointer;
}

.result button:active {
  opacity: 0.65;
}

.result-open {
  width: calc(100% - 44px);
  padding: 12px 0;
  color: var(--text);
  overflow-wrap: anywhere;
}

.result-open > span {
  display: block;
}

.result-detail {
  margin-top: 2px;
  color: var(--muted);
}

.result-menu {
  position: absolute;
  top: calc(50% - 22px);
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
