import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

// The picker takes a Date. Today's could have a daylight saving transition that skips an hour.
function parseTime(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(new Date().getFullYear(), 0, 15, hours, minutes);
}

function formatTime(date) {
  return lightFormat(date, 'HH:mm');
}

// The wheel takes its 12 or 24 hour format from the system.
function IosTimeWheel({ value, colorScheme, accessibilityLabel, onChange }) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={parseTime(value)}
      themeVariant={colorScheme}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(formatTime(date))}
      style={styles.wheel}
    />
  );
}

// The library's component resets an open dialog whenever a callback prop changes identity, so this
// uses its imperative API. The dialog takes its colour scheme from Appearance.
function AndroidTimeDialog({ value, is24Hour, onChange, onClose }) {
  const handleClose = useEffectEvent(() => onClose());
  const handleValueChange = useEffectEvent(date => {
    onChange(formatTime(date));
    onClose();
  });
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: parseTime(value),
      is24Hour,
      onValueChange: (_event, date) => handleValueChange(date),
      onDismiss: () => handleClose(),
      onError: () => handleClose(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}

/** @param {import('../types').TimePickerProps} props */
export function TimePicker(props) {
  return Platform.OS === 'ios' ? <IosTimeWheel {...props} /> : <AndroidTimeDialog {...props} />;
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
