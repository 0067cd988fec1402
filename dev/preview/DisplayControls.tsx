import { type ReactElement, useLayoutEffect } from 'react';

import { SelectControl } from './form-controls';
import { simulateLargeText } from './large-text';
import { useQueryParameter } from './use-query-parameter';

const SCREEN_LABELS = {
  window: 'Fit the window',
  '360x640': '360 × 640',
  '390x844': '390 × 844',
  '430x932': '430 × 932',
};

const TEXT_LABELS = { '100': '100%', '200': '200%' };

export function DisplayControls(): ReactElement {
  const [screenSize, setScreenSize] = useQueryParameter('screen', SCREEN_LABELS, 'window');
  const [textSize, setTextSize] = useQueryParameter('text', TEXT_LABELS, '100');

  useLayoutEffect(() => {
    // screen.css selects the size and the safe-area insets by this attribute.
    document.documentElement.dataset.screen = screenSize;
  }, [screenSize]);

  useLayoutEffect(() => (textSize === '200' ? simulateLargeText() : undefined), [textSize]);

  return (
    <>
      <SelectControl
        label="Screen size"
        optionLabels={SCREEN_LABELS}
        value={screenSize}
        onChange={setScreenSize}
      />
      <SelectControl
        label="Text size"
        optionLabels={TEXT_LABELS}
        value={textSize}
        onChange={setTextSize}
      />
    </>
  );
}
