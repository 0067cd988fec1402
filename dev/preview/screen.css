:root {
  --screen-width: 390px;
  --screen-height: 844px;
  /* The distance from the window's top and bottom edges to the screen's. */
  --screen-margin: 0px;
  --inset-top: env(safe-area-inset-top);
  --inset-bottom: env(safe-area-inset-bottom);

  color-scheme: dark;

  &[data-screen='360x640'] {
    --screen-width: 360px;
    --screen-height: 640px;
    --inset-top: 24px;
    --inset-bottom: 24px;
  }

  &[data-screen='390x844'] {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }

  &[data-screen='430x932'] {
    --screen-width: 430px;
    --screen-height: 932px;
    --inset-top: 59px;
    --inset-bottom: 34px;
  }
}

body {
  margin: 0;
  background: #000;
}

/* The phone's screen. react-native-web appends each Modal to the body, so those get it too. */
body > div:not(:empty) {
  position: fixed;
  inset: 0;
  display: flex;
  contain: paint;

  * {
    scrollbar-width: none;
  }

  :is(input, textarea) {
    outline: none;
  }
}

/* The front camera and the home bar. Each is clipped away when its inset is 0. */
body::after {
  content: '';
  position: fixed;
  inset: 0;
  pointer-events: none;
  background:
    radial-gradient(circle, #30343b 6px, transparent 7px) top / 100% var(--inset-top) no-repeat,
    linear-gradient(#b4b4b4, #b4b4b4) center bottom 8px / 120px min(4px, var(--inset-bottom))
      no-repeat;
}

/* react-native-safe-area-context reads the window's insets from the padding of this element. */
body > [style*='safe-area-inset-top'] {
  padding-top: calc(var(--screen-margin) + var(--inset-top)) !important;
  padding-bottom: calc(var(--screen-margin) + var(--inset-bottom)) !important;
}

/* FlashList measures a `display: none` screen as zero high, and then mounts every row. */
#root [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* An inactive tab is only covered in a browser, so the Tab key would still reach its controls. */
#root [aria-hidden='true']:has(h1) {
  visibility: hidden;
}

[style*='--large-font-size'] {
  font-size: var(--large-font-size) !important;
}

@media (width >= 760px) {
  :root {
    --screen-margin: max(16px, round((100dvh - var(--screen-height)) / 2, 1px));
    --screen-left: calc(50% + 70px - var(--screen-width));
    --inset-top: 32px;
    --inset-bottom: 20px;
  }

  body {
    background: #1b1e23;
  }

  body::before,
  body::after,
  body > div:not(:empty) {
    inset: var(--screen-margin) auto var(--screen-margin) var(--screen-left);
    width: var(--screen-width);
    border-radius: 30px;
  }

  /* The phone's frame. */
  body::before {
    content: '';
    position: fixed;
    background: #000;
    box-shadow:
      0 0 0 6px #000,
      0 0 0 8px #565c66;
  }
}
