:root {
  color-scheme: dark;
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
  scrollbar-width: none;

  * {
    scrollbar-width: none;
  }

  :is(input, textarea) {
    outline: none;
  }
}

/* FlashList measures a `display: none` screen as zero high, and then mounts every row. */
#root [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* In a phone-sized window the controls fold into a handle within the app's page margin. */
#controls {
  position: fixed;
  top: 50%;
  right: 0;
  z-index: 1;
  display: flex;
  align-items: center;
  translate: 0 -50%;
  color: #e8eaed;
  font:
    14px 'Roboto-Regular',
    sans-serif;

  .handle {
    width: 10px;
    height: 56px;
    padding: 0;
    border: 0;
    border-left: 6px solid transparent;
    background: #ffffff40 padding-box;
    cursor: pointer;
  }

  .panel {
    display: none;
    gap: 16px;
    box-sizing: border-box;
    width: 260px;
    max-height: 100dvh;
    padding: 20px;
    overflow-y: auto;
    border-radius: 12px;
    background: #2b2f36;
  }

  .handle[aria-expanded='true'] + .panel {
    display: grid;
  }

  h2 {
    margin: 0;
    font: 16px 'Roboto-Bold';
  }

  form,
  .field {
    display: grid;
    gap: 6px;
  }

  .panel :is(select, input[type='text'], button) {
    min-width: 0;
    padding: 6px 8px;
    font: inherit;
  }
}

@media (width >= 760px) {
  :root {
    --screen-width: 390px;
    --screen-height: min(800px, 100dvh - 64px);
    --screen-left: calc(50% - 340px);
  }

  body {
    background: #1b1e23;
  }

  body::before,
  body > div:not(:empty) {
    inset: 0 auto 0 var(--screen-left);
    width: var(--screen-width);
    height: var(--screen-height);
    margin-block: auto;
  }

  /* The phone's frame. */
  body::before {
    content: '';
    position: fixed;
    padding-block: 18px;
    border-radius: 30px;
    background: #000;
    box-shadow:
      0 0 0 6px #000,
      0 0 0 8px #565c66;
  }

  #controls {
    right: auto;
    left: calc(var(--screen-left) + var(--screen-width) + 40px);

    .handle {
      display: none;
    }

    .panel {
      display: grid;
    }
  }
}
