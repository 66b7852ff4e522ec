html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}

/* A phone has neither scroll bars that take up space nor a focus ring inside text fields. */
.device * {
  scrollbar-width: none;
}
.device :is(input, textarea) {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that measures them. */
.has-safe-areas body > div[style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}
@media (max-width: 359px) {
  .has-safe-areas body > div[style*='safe-area-inset'] {
    padding: 20px 0 0 !important;
  }
}

/* textScale.ts sets the attribute and the variables. */
[data-scaled-text] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}

/*
 * A phone keeps the layout of a covered screen. With `display: none`, its lists would measure rows of
 * zero height and render all of them.
 */
.device div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
