import { View } from 'react-native';
import { createStylesHook } from '../../theme';
import { AppText } from '../AppText';
import { BackButton } from './BackButton';

/** The top of a stacked screen: a bar with `leading` and `actions`, then the headline. */
export function ScreenHeader({ leading = <BackButton />, actions, title, subtitle }) {
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        {leading}
        <View style={styles.actions}>{actions}</View>
      </View>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      {subtitle ? <AppText color="textSecondary">{subtitle}</AppText> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  header: { gap: 10, marginBottom: spacing.xxs },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  actions: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
}));
