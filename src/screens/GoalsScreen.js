import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AccentedText } from '../components/AccentedText';
import { SaveButton } from '../components/SaveButton';
import { Screen } from '../components/Screen/Screen';
import { ScreenHeader } from '../components/Screen/ScreenHeader';
import { useDiscardGuard } from '../components/Sheet/useDiscardGuard';
import { areGoalsValid, normalizeGoals } from '../domain/goals';
import { updateProfile } from '../store/records';
import { selectProfile } from '../store/selectors';
import { GoalFields } from './Onboarding/GoalFields';
import { OnboardingProgress } from './Onboarding/OnboardingProgress';

export function OnboardingGoalsScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <GoalsForm
      progress={<OnboardingProgress stepNumber={2} />}
      saveLabel={t('actions.continue')}
      onSaved={() => navigation.navigate('OnboardingLocation')}
    />
  );
}

export function EditGoalsScreen({ navigation }) {
  return <GoalsForm onSaved={navigation.goBack} />;
}

function GoalsForm({ progress, saveLabel, onSaved }) {
  const { t } = useTranslation('onboarding');
  const dispatch = useDispatch();
  const savedGoals = useSelector(selectProfile).goals;
  const [editedInputs, setEditedInputs] = useState(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inputs = editedInputs ?? (savedGoals.length > 0 ? savedGoals : ['']);
  const goals = normalizeGoals(inputs);
  const { allowLeaving, discardSheet } = useDiscardGuard(
    goals.join('\n') !== savedGoals.join('\n'),
  );

  async function handleSave() {
    setIsSubmitted(true);
    if (areGoalsValid(goals)) {
      await dispatch(updateProfile({ goals }));
      allowLeaving();
      onSaved();
    }
  }

  return (
    <Screen footer={<SaveButton label={saveLabel} onSave={handleSave} />}>
      <ScreenHeader
        actions={progress}
        title={<AccentedText i18nKey="onboarding:goals.title" />}
        subtitle={t('goals.subtitle')}
      />
      <GoalFields
        inputs={inputs}
        hint={isSubmitted && goals.length === 0 ? t('goals.emptyHint') : null}
        onChange={setEditedInputs}
      />
      {discardSheet}
    </Screen>
  );
}
