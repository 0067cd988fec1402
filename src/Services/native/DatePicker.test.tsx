import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { mockPlatform } from '../../../tests/support/mock-platform';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const LOCAL_MIDNIGHT = new Date(2027, 0, 8);
const LOCAL_LATE_EVENING = new Date(2027, 1, 14, 23, 30);

function renderPicker() {
  const callbacks = { onSelect: jest.fn(), onDismiss: jest.fn() };
  render(<DatePicker value="2027-01-08" {...callbacks} />);
  return callbacks;
}

beforeEach(() => jest.clearAllMocks());

describe('the iOS calendar', () => {
  beforeEach(() => mockPlatform('ios', '26.0'));

  function getCalendarProps() {
    return DateTimePicker.mock.lastCall[0];
  }

  function pressButton(name) {
    fireEvent.press(screen.getByRole('button', { name }));
  }

  test('shows value as a local date', () => {
    renderPicker();

    expect(getCalendarProps().value).toEqual(LOCAL_MIDNIGHT);
  });

  test('does not select a date before Done', () => {
    const { onSelect } = renderPicker();

    act(() => getCalendarProps().onValueChange({}, LOCAL_LATE_EVENING));

    expect(onSelect).not.toHaveBeenCalled();
  });

  test('selects the changed local date on Done', () => {
    const { onSelect } = renderPicker();
    act(() => getCalendarProps().onValueChange({}, LOCAL_LATE_EVENING));

    pressButton('Done');

    expect(onSelect).toHaveBeenCalledWith('2027-02-14');
  });

  test('selects the initial value on Done when nothing changed', () => {
    const { onSelect } = renderPicker();

    pressButton('Done');

    expect(onSelect).toHaveBeenCalledWith('2027-01-08');
  });

  test('calls onDismiss on Cancel', () => {
    const { onDismiss } = renderPicker();

    pressButton('Cancel');

    expect(onDismiss).toHaveBeenCalled();
  });
});

describe('the Android dialog', () => {
  beforeEach(() => mockPlatform('android', 36));

  function getDialogOptions() {
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  test('opens with value as a local date', () => {
    renderPicker();

    expect(getDialogOptions().value).toEqual(LOCAL_MIDNIGHT);
  });

  test('selects the confirmed local date', () => {
    const { onSelect } = renderPicker();

    getDialogOptions().onValueChange({}, LOCAL_LATE_EVENING);

    expect(onSelect).toHaveBeenCalledWith('2027-02-14');
  });

  test.each(['onDismiss', 'onError'])('calls onDismiss when the dialog calls %s', callbackName => {
    const { onDismiss } = renderPicker();

    getDialogOptions()[callbackName]();

    expect(onDismiss).toHaveBeenCalled();
  });

  test('does not reopen when the callbacks change', () => {
    renderPicker();

    screen.rerender(<DatePicker value="2027-01-08" onSelect={jest.fn()} onDismiss={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes on unmount', () => {
    renderPicker();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
