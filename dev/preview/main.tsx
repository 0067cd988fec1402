import { createRoot, type Root } from 'react-dom/client';

import { App } from '../../src/App';
import { createBrowserPhone } from './browser-phone';
import { PreviewControls } from './PreviewControls';

function createRootById(elementId: string): Root {
  const element = document.getElementById(elementId);
  if (element === null) {
    throw new Error(`index.html has no element with id ${elementId}`);
  }
  return createRoot(element);
}

/** An open Modal traps focus with a listener on the document, which would disable the controls. */
function exemptControlsFromFocusTrap(event: FocusEvent): void {
  if (event.target instanceof Element && event.target.closest('#controls') !== null) {
    event.stopPropagation();
  }
}

const phone = createBrowserPhone();

window.addEventListener('focus', exemptControlsFromFocusTrap, { capture: true });
createRootById('root').render(<App services={phone} />);
createRootById('controls').render(<PreviewControls phone={phone} />);
