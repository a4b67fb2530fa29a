import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { createStylesHook } from '../../theme';

export function RecoveryKeyCard({ recoveryKey }) {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      {recoveryKey.split(' ').map((group, index) => (
        // The label makes a screen reader spell the group instead of pronouncing it.
        <AppText
          key={index}
          role="img"
          aria-label={[...group].join(' ')}
          variant="label"
          align="center"
          style={styles.group}
        >
          {group}
        </AppText>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ isLargeText, spacing }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    rowGap: spacing.sm,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.xl,
  },
  group: { width: isLargeText ? '50%' : '25%', letterSpacing: 1 },
}));
