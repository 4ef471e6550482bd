@tailwind base;
@tailwind components;
@tailwind utilities;

/* Two rings of opposite lightness, so that one of them shows on any background. */
html :focus-visible {
  outline: 3px solid var(--heading) !important;
  outline-offset: 2px !important;
  box-shadow: 0 0 0 2px var(--page) !important;
}

/* Rows and scrolling areas reach the edge of a box that would cut an outer ring off. */
html .focus-inside:focus-visible {
  outline-offset: -3px !important;
  box-shadow: none !important;
}

/* A heading takes focus only to be read out. */
html :is(h1, h2, h3):focus-visible {
  outline: none !important;
  box-shadow: none !important;
}

/* Forced colours remove the fill that marks a choice. */
@media (forced-colors: active) {
  :is([aria-checked='true'], [aria-selected='true']) {
    border: 3px solid Highlight !important;
  }
}
