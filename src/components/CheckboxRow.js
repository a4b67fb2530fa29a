import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createStylesHook } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function CheckboxRow({ label, isChecked, onChange }) {
  const styles = useStyles();

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.boxChecked]}>
        {isChecked ? <Icon icon={Check} size={18} color="onAccent" /> : null}
      </View>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, sizes, spacing }) => ({
  row: {
    minHeight: sizes.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  box: {
    width: 26,
    height: 26,
    marginHorizontal: 7,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  boxChecked: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flex: 1 },
}));
