import { View } from 'react-native';
import { createStylesHook, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A short, static label. `tone` names one of the theme's tones; `iconTint` is a colour value. */
export function Tag({ label, icon, iconTint, tone = 'neutral' }) {
  const styles = useStyles();
  const { foreground, background } = useTheme().tones[tone];

  return (
    <View style={[styles.tag, { backgroundColor: background }]}>
      {icon ? <Icon icon={icon} size={14} tint={iconTint ?? foreground} /> : null}
      <AppText variant="tag" style={[styles.label, { color: foreground }]}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ radii }) => ({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.row,
  },
  label: { flexShrink: 1 },
}));
