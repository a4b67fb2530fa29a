import { View } from 'react-native';
import { createStylesHook } from '../theme';
import { Card } from './Card';
import { Landscape } from './Landscape/Landscape';

/** A card with the landscape of `situation` above its text and `actions`. */
export function LandscapeCard({ situation, actions, children }) {
  const styles = useStyles();

  return (
    <Card isFlush>
      <Landscape situation={situation} height={144} />
      <View style={styles.content}>
        {children}
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  content: { padding: spacing.md, gap: spacing.xxs },
  actions: { marginTop: spacing.xs, gap: spacing.xs },
}));
