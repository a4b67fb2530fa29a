import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

// The picker exchanges instants. In local time they would be off after a change of time zone,
// which the picker follows and Date in Hermes does not.
const PICKER_TIME_ZONE = 'UTC';

function parseTime(time) {
  return new Date(`2000-01-01T${time}:00Z`);
}

function formatTime(date) {
  return date.toISOString().split('T')[1].slice(0, 'HH:mm'.length);
}

// The wheel takes its 12 or 24 hour format from the system.
function IosTimeWheel({ value, colorScheme, accessibilityLabel, onChange }) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={parseTime(value)}
      timeZoneName={PICKER_TIME_ZONE}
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
      timeZoneName: PICKER_TIME_ZONE,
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
