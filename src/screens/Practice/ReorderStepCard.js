import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { useToast } from '../../components/ToastHost';
import { useServices } from '../../services/ServicesContext';
import { moveStep } from '../../store/steps';
import { createStylesHook } from '../../theme';
import { StepSummary } from './StepSummary';

const SUMMARY_MIN_WIDTH = 170;
const DIRECTIONS = { up: { offset: -1, icon: ArrowUp }, down: { offset: 1, icon: ArrowDown } };

export function ReorderStepCard({ step, previousStep, nextStep }) {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <View accessible style={styles.summary}>
        <StepSummary step={step} />
      </View>
      <View style={styles.buttons}>
        <MoveButton step={step} neighbor={previousStep} direction="up" />
        <MoveButton step={step} neighbor={nextStep} direction="down" />
      </View>
    </Card>
  );
}

/** Moves `step` past `neighbor`, and asks first when that changes its level. */
function MoveButton({ step, neighbor, direction }) {
  const { t } = useTranslation('practice');
  const dispatch = useDispatch();
  const showToast = useToast();
  const { accessibility } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const { offset, icon } = DIRECTIONS[direction];

  async function commitMove() {
    await dispatch(moveStep(step.id, offset));
    accessibility.announceMessage(t(`reorder.${direction}.result`, { title: neighbor.title }));
  }

  function handlePress() {
    if (neighbor.level === step.level) {
      commitMove().catch(() => showToast(t('common:errors.saveFailed')));
    } else {
      setIsConfirming(true);
    }
  }

  return (
    <>
      <IconButton
        variant="muted"
        icon={icon}
        label={t(`reorder.${direction}.label`, { title: step.title })}
        isDisabled={!neighbor}
        onPress={handlePress}
      />
      {isConfirming && neighbor ? (
        <ConfirmSheet
          title={t('reorder.confirmation.title', { level: neighbor.level })}
          message={t('reorder.confirmation.message', { title: step.title, level: step.level })}
          confirmLabel={t('reorder.confirmation.confirm', { level: neighbor.level })}
          confirmVariant="primary"
          onConfirm={commitMove}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}

const useStyles = createStylesHook(({ fontScale, spacing }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: SUMMARY_MIN_WIDTH * fontScale },
  buttons: { flexDirection: 'row', gap: spacing.xxs },
}));
