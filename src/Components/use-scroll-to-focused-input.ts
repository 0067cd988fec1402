import { useEffect, useEffectEvent, useRef } from 'react';
import {
  Keyboard,
  PixelRatio,
  type ScrollView,
  type ScrollViewProps,
  TextInput,
} from 'react-native';

/** The height of a two-line error message at the default text size. */
const ERROR_CLEARANCE = 44;

type ScrollProps = Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'onContentSizeChange'>;

/**
 * Returns scroll view props that keep the focused input and its error message above the keyboard.
 * iOS and Android scroll only as far as the input's bottom edge, which hides the message below it.
 */
export function useScrollToFocusedInput(
  getScrollView: () => ScrollView | null | undefined,
): ScrollProps {
  const viewportRef = useRef({ offset: 0, height: 0 });

  function scrollToFocusedInput(): void {
    const scrollView = Keyboard.isVisible() ? getScrollView() : null;
    const nativeScrollView = scrollView?.getNativeScrollRef();
    if (!scrollView || !nativeScrollView) {
      return;
    }
    // The callback runs only if the input is inside the scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      nativeScrollView,
      (_left, top, _width, height) => {
        const bottom = top + height + ERROR_CLEARANCE * PixelRatio.getFontScale();
        // The input itself stays in view when the viewport is too short for both.
        const offset = Math.min(top, bottom - viewportRef.current.height);
        if (offset > viewportRef.current.offset) {
          scrollView.scrollTo({ y: offset });
        }
      },
    );
  }

  const handleKeyboardShown = useEffectEvent(scrollToFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);

  return {
    onScroll: event => {
      viewportRef.current.offset = event.nativeEvent.contentOffset.y;
    },
    onLayout: event => {
      viewportRef.current.height = event.nativeEvent.layout.height;
      scrollToFocusedInput();
    },
    onContentSizeChange: scrollToFocusedInput,
  };
}
