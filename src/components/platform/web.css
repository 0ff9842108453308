/* What React Native's styles cannot say. The variables come from the theme. */

body {
  background: var(--background);
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

body :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body
  :is(input:not([type='range']), textarea, select, [role='tab'], [role='main'] > *):focus-visible {
  outline-offset: -2px;
}

body :is([role='main'], [role='dialog']):focus-visible {
  outline: none;
}

body button {
  text-align: start;
}

body textarea {
  field-sizing: content;
}

/* A covered list keeps its size, as on a phone. With rows of no height, all of them would fit. */
[style*='display: none']:has([data-testid='list']) {
  display: flex !important;
  visibility: hidden;
}

/* A field that takes focus while the sheet slides in would scroll a box that only hides overflow. */
[role='dialog'] [style*='overflow: hidden'] {
  overflow: clip !important;
}

/* Keeps a focused field clear of the buttons that are pinned over the sheet's content. */
[role='dialog'] * {
  scroll-margin-bottom: 96px;
}

.announcer {
  position: fixed;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.range {
  width: 100%;
  height: var(--size-target);
  margin: 0;
  appearance: none;
  border-radius: var(--radius-sm);
  cursor: pointer;
  background: linear-gradient(to right, var(--accent) var(--filled), var(--outline) var(--filled))
    center / 100% 4px no-repeat;
  --thumb: var(--accent);
  --thumb-edge: var(--accent);
}

.range[data-unset='true'] {
  --thumb: var(--surface);
  --thumb-edge: var(--outline);
}

.range::-webkit-slider-thumb {
  appearance: none;
  width: 28px;
  height: 28px;
  border: 2px solid var(--thumb-edge);
  border-radius: 50%;
  background: var(--thumb);
}

.range::-moz-range-thumb {
  width: 24px;
  height: 24px;
  border: 2px solid var(--thumb-edge);
  border-radius: 50%;
  background: var(--thumb);
}
