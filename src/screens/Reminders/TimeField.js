import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useDateFormats } from '../../hooks/useDateFormats';
import { createStylesHook } from '../../theme';

/** A button that shows `value` ("HH:mm" or null) and opens a TimePickerPanel. */
export function TimeField({ label, value, isOpen, isInvalid = false, onPress, style }) {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { formatTimeOfDay } = useDateFormats();
  const time = value ? formatTimeOfDay(value) : t('time.choose');

  return (
    <Touchable
      aria-label={t('time.field', { label, time })}
      aria-expanded={isOpen}
      onPress={onPress}
      style={[styles.field, isInvalid && styles.invalid, isOpen && styles.open, style]}
    >
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="input">{time}</AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  field: {
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  open: { borderColor: colors.accent, boxShadow: `0px 0px 0px 1px ${colors.accent}` },
  invalid: { borderColor: colors.noticeText, boxShadow: `0px 0px 0px 1px ${colors.noticeText}` },
}));
