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
