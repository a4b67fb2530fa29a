import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';
import { useMotionLockEffect } from '../../hooks/useMotionLockEffect';

/** The platform's time picker. It closes on motion, since Android's dialog would cover the lock. */
export function TimePickerPanel({ label, value, onChange, onClose }) {
  const { TimePicker, locale } = useServices();
  const { colorScheme } = useTheme();
  useMotionLockEffect(onClose);

  return (
    <TimePicker
      accessibilityLabel={label}
      value={value}
      is24Hour={locale.uses24HourClock()}
      colorScheme={colorScheme}
      onChange={onChange}
      onClose={onClose}
    />
  );
}
