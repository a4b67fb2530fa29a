import { View } from 'react-native';
import { createStylesHook } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A section's heading, with an optional text action at its end. */
export function SectionHeader({ title, actionLabel, onAction }) {
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {actionLabel ? (
        <Touchable onPress={onAction} style={styles.action}>
          <AppText variant="smallLabel" color="accentText">
            {actionLabel}
          </AppText>
        </Touchable>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ sizes, spacing }) => ({
  header: {
    minHeight: sizes.minTouchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: -spacing.xs,
  },
  title: { flexShrink: 1 },
  action: {
    minHeight: sizes.minTouchTarget,
    minWidth: sizes.minTouchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
