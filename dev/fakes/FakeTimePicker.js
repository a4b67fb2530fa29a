import { View } from 'react-native';

/** A test picks a time with `fireEvent(screen.getByTestId('time-picker'), 'change', '22:00')`. */
export function FakeTimePicker(props) {
  return <View testID="time-picker" {...props} />;
}
