import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('@react-native-community/datetimepicker').default,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date('2000-01-01T07:05Z');

const props = {
  value: '22:30',
  is24Hour: true,
  colorScheme: 'dark',
  accessibilityLabel: 'Start time',
  onChange: jest.fn(),
  onClose: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  it('shows value on a time wheel in colorScheme', () => {
    render(<TimePicker {...props} />);

    const wheelProps = screen.getByLabelText('Start time').props;
    expect(wheelProps).toMatchObject({ mode: 'time', displayIOS: 'spinner', themeVariant: 'dark' });
    expect(wheelProps.timeZoneName).toBe('UTC');
    expect(new Date(wheelProps.date).toISOString()).toMatch(/T22:30/);
  });

  it('reports a change as HH:mm', () => {
    render(<TimePicker {...props} />);

    const nativeEvent = { timestamp: PICKED_DATE.getTime() };
    fireEvent(screen.getByLabelText('Start time'), 'change', { nativeEvent });

    expect(props.onChange).toHaveBeenCalledWith('07:05');
  });
});

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];
  let replacedPlatform;

  beforeEach(() => {
    replacedPlatform = jest.replaceProperty(Platform, 'OS', 'android');
    render(<TimePicker {...props} />);
  });

  afterEach(() => replacedPlatform.restore());

  it('opens the dialog at value on mount', () => {
    expect(getDialogOptions()).toMatchObject({ mode: 'time', is24Hour: true, timeZoneName: 'UTC' });
    expect(getDialogOptions().value.toISOString()).toMatch(/T22:30/);
  });

  it('reports the confirmed time and closes', () => {
    getDialogOptions().onValueChange({}, PICKED_DATE);

    expect(props.onChange).toHaveBeenCalledWith('07:05');
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  it.each(['onDismiss', 'onError'])('closes without a change after %s', callbackName => {
    getDialogOptions()[callbackName]();

    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  it('calls a new onChange prop without reopening the dialog', () => {
    const latestOnChange = jest.fn();

    screen.rerender(<TimePicker {...props} onChange={latestOnChange} />);
    getDialogOptions().onValueChange({}, PICKED_DATE);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(latestOnChange).toHaveBeenCalledWith('07:05');
  });

  it('dismisses the dialog on unmount', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
