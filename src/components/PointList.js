import { View } from 'react-native';
import { createStylesHook } from '../theme';
import { ListRow } from './ListRow';

/** Short explanations, each `{icon, title, text}`, set directly on the background. */
export function PointList({ points }) {
  const styles = useStyles();

  return (
    <View>
      {points.map(({ icon, title, text }) => (
        <ListRow
          key={title}
          accessible
          icon={icon}
          title={title}
          subtitle={text}
          style={styles.point}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  point: { minHeight: 0, paddingHorizontal: 0, paddingVertical: spacing.xs },
}));
