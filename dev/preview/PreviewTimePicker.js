import './PreviewTimePicker.css';

/** @param {import('../../src/services/types').TimePickerProps} props */
export function PreviewTimePicker({ value, colorScheme, accessibilityLabel, onChange }) {
  function handleChange(event) {
    // The input's value is empty while one of its segments is incomplete.
    if (event.target.value) {
      onChange(event.target.value);
    }
  }

  return (
    <input
      type="time"
      className="time-picker"
      data-testid="time-picker"
      aria-label={accessibilityLabel}
      defaultValue={value}
      style={{ colorScheme }}
      onChange={handleChange}
    />
  );
}
