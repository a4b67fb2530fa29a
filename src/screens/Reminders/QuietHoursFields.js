import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { createStylesHook } from '../../theme';
import { TimeField } from './TimeField';
import { TimePickerPanel } from './TimePickerPanel';

const INITIAL_PICKER_TIMES = { quietStart: '22:00', quietEnd: '07:00' };

/** The two times of quiet hours, above the picker of `openField`. `onChange` receives a patch. */
export function QuietHoursFields({ times, invalidFields, openField, onOpenFieldChange, onChange }) {
  const { t } = useTranslation('settings');
  const styles = useStyles();

  function handlePress(field) {
    onOpenFieldChange(field === openField ? null : field);
    // Only Android's picker has a confirm button. An inline one never reports its initial value.
    if (Platform.OS !== 'android' && !times[field]) {
      onChange({ [field]: INITIAL_PICKER_TIMES[field] });
    }
  }

  return (
    <>
      <View style={styles.fields}>
        {Object.keys(INITIAL_PICKER_TIMES).map(field => (
          <TimeField
            key={field}
            label={t(`quietHours.${field}.label`)}
            value={times[field]}
            isOpen={field === openField}
            isInvalid={invalidFields.includes(field)}
            onPress={() => handlePress(field)}
            style={styles.field}
          />
        ))}
      </View>
      {openField ? (
        <TimePickerPanel
          key={openField}
          label={t(`quietHours.${openField}.picker`)}
          value={times[openField] ?? INITIAL_PICKER_TIMES[openField]}
          onChange={time => onChange({ [openField]: time })}
          onClose={() => onOpenFieldChange(null)}
        />
      ) : null}
    </>
  );
}

const useStyles = createStylesHook(({ isLargeText, spacing }) => ({
  fields: { flexDirection: isLargeText ? 'column' : 'row', gap: spacing.xs },
  field: { flex: isLargeText ? undefined : 1 },
}));
