import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, ScrollView, TextInput } from 'react-native';

import { showKeyboard } from '../../tests/support/keyboard';
import { ScrollBody } from './ScrollBody';
import { SectionedList } from './SectionedList/SectionedList';

const VIEWPORT_HEIGHT = 300;
const INPUT_HEIGHT = 48;

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

function focusInputAt(top) {
  const input = screen.UNSAFE_getByType(TextInput).instance;
  input.measureLayout = (_ancestor, onSuccess) => onSuccess(0, top, 358, INPUT_HEIGHT);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
}

describe.each([
  ['ScrollBody', <ScrollBody children={<TextInput />} />],
  ['SectionedList', <SectionedList sections={[]} header={<TextInput />} />],
])('%s', (_name, element) => {
  function renderScrollView() {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
    render(element);
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    scrollView.instance.getNativeScrollRef = () => scrollView.instance;
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
    scrollTo.mockClear();
    return scrollView;
  }

  test('leaves space for an error message below a low input when the keyboard opens', () => {
    renderScrollView();
    focusInputAt(500);

    showKeyboard();

    expect(scrollTo).toHaveBeenCalledWith({ y: 500 + INPUT_HEIGHT + 44 - VIEWPORT_HEIGHT });
  });

  test('scrolls to an error message that appears below the viewport', () => {
    showKeyboard();
    const scrollView = renderScrollView();
    focusInputAt(VIEWPORT_HEIGHT - INPUT_HEIGHT);

    fireEvent(scrollView, 'contentSizeChange', 390, 900);

    expect(scrollTo).toHaveBeenCalledWith({ y: 44 });
  });

  test('does not scroll to an input that has space below it', () => {
    renderScrollView();
    focusInputAt(100);

    showKeyboard();

    expect(scrollTo).not.toHaveBeenCalled();
  });

  test('does not scroll while the keyboard is hidden', () => {
    const scrollView = renderScrollView();
    focusInputAt(500);

    fireEvent(scrollView, 'contentSizeChange', 390, 900);

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
