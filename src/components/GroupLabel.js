import { createStylesHook } from '../theme';
import { AppText } from './AppText';

/** The small upper-case heading above a group of rows or chips. */
export function GroupLabel({ title }) {
  const styles = useStyles();

  return (
    <AppText role="heading" variant="overline" color="textSecondary" style={styles.label}>
      {title}
    </AppText>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  label: { marginTop: spacing.xs },
}));
