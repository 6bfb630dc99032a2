/* What only a browser needs: the page frame, the splash, focus rings and motion. */
html,
body,
#root {
  height: 100%;
}
html {
  color-scheme: light dark;
}
body {
  margin: 0;
  overflow: hidden;
  background: rgb(var(--page));
}
#root {
  display: flex;
}
#splash {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: grid;
  place-items: center;
  background: rgb(var(--page));
}
body :focus-visible {
  outline: 2px solid rgb(var(--accent-icon));
  outline-offset: -2px;
}
body :is(input, textarea):not([type='checkbox']):focus-visible {
  outline: none;
}
body :is(input, textarea):placeholder-shown,
body :is(input, textarea)::placeholder {
  color: rgb(var(--muted));
}
/* As on a phone, a field of several lines grows with its text. */
body textarea {
  field-sizing: content;
}
/* A long form's rows, in groups. Blocks lay out faster than flex items, and groups out of sight are not laid out. */
body .many-rows,
body .many-rows > * {
  display: block;
}
body .many-rows > :not(:last-child) {
  content-visibility: auto;
  contain-intrinsic-size: auto 780px;
}
body .low-rows > :not(:last-child) {
  contain-intrinsic-size: auto 410px;
}
body .low-rows > :first-child {
  content-visibility: visible;
}
body .line-options > button {
  margin-block: 0;
}
/* Typing beside it then neither lays it out nor paints it. */
body .own-layer {
  contain: strict;
}
.press {
  user-select: none;
}
body .menu {
  box-shadow: 0 8px 28px rgb(var(--scrim) / 0.22);
}
/* A scrollbar would push the page off the centre that its header keeps. */
@media (min-width: 760px) {
  #root div[tabindex='0']:not([role]) {
    scrollbar-gutter: stable both-edges;
  }
}
@media (min-width: 1000px) {
  #root [role='complementary'] div[tabindex='0']:not([role]),
  #root div[data-spread][tabindex='0']:not([role]) {
    scrollbar-gutter: auto;
    scrollbar-width: thin;
  }
}
/* What stands above a table uses the window's width, and leaves its height to the rows. */
body .side-by-side {
  display: block;
  columns: 340px 2;
  column-gap: 12px;
}
body .side-by-side:has(> :nth-child(4)) {
  column-count: 3;
}
body .side-by-side > * {
  width: 100%;
  break-inside: avoid;
  margin-bottom: 12px;
}
/* Text is inline, and would run on into the next column. */
body .side-by-side > [dir] {
  display: block;
}
body .side-by-side > :only-child {
  column-span: all;
}
/* A table's headings and totals stand outside what scrolls, and must stay in line with its rows. */
#root div[data-table] > * {
  width: 100cqw;
}
#root div:has(> [data-table]) {
  container-type: inline-size;
}
@media (hover: hover) {
  /* A pill or a tab is drawn by the only child of its larger target. */
  .press:not([aria-disabled='true']):hover[class*='rounded-'],
  .press:not([aria-disabled='true']):hover > :only-child[class*='rounded-'] {
    background-image: linear-gradient(rgb(var(--title) / 0.05) 0 0);
  }
}

@media (prefers-reduced-motion: no-preference) {
  .press {
    transition: transform 160ms cubic-bezier(0.3, 1.6, 0.6, 1);
  }
  .press:not([aria-disabled='true']):active {
    transform: scale(var(--pressed, 0.95));
  }
  .press-wide {
    --pressed: 0.98;
  }
  .table-link {
    --pressed: 1;
  }
  .enter {
    animation: enter 160ms ease-out;
  }
  .enter-far {
    --rise: 96px;
  }
  @keyframes enter {
    from {
      opacity: 0;
      transform: translateY(var(--rise, 8px));
    }
  }
}

/* As on a phone, text that may shrink breaks a long word, and does not push an amount off the screen. */
:where(.flex-1, .shrink) {
  min-width: 0;
}
