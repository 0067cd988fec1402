import { MAX_HEADLINE_SCALE } from '../../src/theme';

/** react-native-web gives each Text and TextInput `dir="auto"`, and a nested Text is a span. */
const TEXT_SELECTOR = "[dir='auto'], [dir='auto'] span";
/** Icons, avatars and tab labels. */
const FIXED_SIZE_SELECTOR =
  "[style*='MaterialDesignIcons'], [aria-hidden='true'] > *, [role='tab'] *";
/** screen.css applies it, so an inline `font-size` that the app set stays intact. */
const FONT_SIZE_PROPERTY = '--large-font-size';

/** react-native-web drops `maxFontSizeMultiplier`, so this estimates that limit from `fontSize`. */
function getFontScale(fontSize: number): number {
  if (fontSize >= 48) {
    return 1;
  }
  return fontSize >= 24 ? MAX_HEADLINE_SCALE : 2;
}

function findTextElements(): HTMLElement[] {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  return elements.filter(element => !element.matches(FIXED_SIZE_SELECTOR));
}

function resetFontSizes(): void {
  findTextElements().forEach(element => element.style.removeProperty(FONT_SIZE_PROPERTY));
}

function scaleFontSizes(): void {
  resetFontSizes();
  // A nested Text inherits its size, so every size is read before any is changed.
  const measurements = findTextElements().map(element => ({
    element,
    fontSize: parseFloat(getComputedStyle(element).fontSize),
  }));
  for (const { element, fontSize } of measurements) {
    element.style.setProperty(FONT_SIZE_PROPERTY, `${fontSize * getFontScale(fontSize)}px`);
  }
}

/** Simulates a phone's 200% text size until the returned function is called. */
export function simulateLargeText(): () => void {
  const observer = new MutationObserver(scaleFontSizes);
  observer.observe(document.body, { childList: true, subtree: true });
  scaleFontSizes();
  return () => {
    observer.disconnect();
    resetFontSizes();
  };
}
