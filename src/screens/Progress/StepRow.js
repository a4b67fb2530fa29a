import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createStylesHook } from '../../theme';
import { StepSummary } from '../Practice/StepSummary';

export function StepRow({ step, onPress }) {
  const styles = useStyles();

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <StepSummary step={step} />
      <Icon icon={ChevronRight} color="outline" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
}));
