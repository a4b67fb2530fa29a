import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { createStylesHook } from '../../theme';
import { formatStepStatus } from './formatStepStatus';
import { StepSummary } from './StepSummary';

/** Opens a step. The current step also carries its main actions. */
export function LadderStepCard({ step, isCurrent }) {
  const { t } = useTranslation('practice');
  const styles = useStyles();
  const navigation = useNavigation();
  const { level, title } = step;

  function openScreen(screenName) {
    navigation.navigate(screenName, { stepId: step.id });
  }

  return (
    <Card isSelected={isCurrent} style={styles.card}>
      <Touchable
        aria-label={t('ladder.stepLabel', { title, level, status: formatStepStatus(t, step) })}
        onPress={() => openScreen('Step')}
        style={styles.row}
      >
        <StepSummary step={step} />
        {step.status === 'completed' ? (
          <Icon icon={CircleCheck} size={22} color="successText" />
        ) : (
          <Icon icon={ChevronRight} color="outline" />
        )}
      </Touchable>
      {isCurrent ? (
        <View style={styles.actions}>
          <IconButton
            variant="muted"
            icon={Pencil}
            label={t('step.edit')}
            onPress={() => openScreen('StepEditor')}
          />
          {step.isStationary ? null : (
            <IconButton
              variant="muted"
              icon={Route}
              label={t('step.findRoute')}
              onPress={() => openScreen('PracticeRoutes')}
            />
          )}
          <Button
            label={t('step.start')}
            onPress={() => openScreen('Drive')}
            style={styles.start}
          />
        </View>
      ) : null}
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  card: { padding: 0, gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  start: { flexGrow: 1 },
}));
