import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LandscapeCard } from '../../components/LandscapeCard';
import { selectLadderProgress } from '../../store/ladderSelectors';

function getPromptKey({ completedCount, stepCount }) {
  if (stepCount === 0) {
    return 'empty';
  }
  return completedCount === stepCount ? 'allCompleted' : 'noSuggestion';
}

/** The step to drive next, or a prompt to choose one. */
export function CurrentStepCard({ nextDrive: { kind, step } }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const promptKey = getPromptKey(useSelector(selectLadderProgress));

  if (!step) {
    return (
      <EmptyState
        title={t(`prompts.${promptKey}.title`)}
        message={t(`prompts.${promptKey}.message`)}
      >
        <Button
          label={t(`prompts.${promptKey}.action`)}
          onPress={() => navigation.navigate('Practice', { view: 'ladder' })}
        />
      </EmptyState>
    );
  }
  return (
    <LandscapeCard
      situation={step.situation}
      actions={
        <Button
          label={t('practice:step.start')}
          onPress={() => navigation.navigate('Drive', { stepId: step.id })}
        />
      }
    >
      <AppText variant="overline" color="textSecondary">
        {t(`currentStep.${kind}`, { level: step.level })}
      </AppText>
      <AppText role="heading" variant="title">
        {step.title}
      </AppText>
    </LandscapeCard>
  );
}
