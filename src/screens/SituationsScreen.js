import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AccentedText } from '../components/AccentedText';
import { Hint } from '../components/Hint';
import { SaveButton } from '../components/SaveButton';
import { Screen } from '../components/Screen/Screen';
import { ScreenHeader } from '../components/Screen/ScreenHeader';
import { SituationPicker } from '../components/SituationPicker';
import { updateProfile } from '../store/records';
import { selectProfile } from '../store/selectors';
import { OnboardingProgress } from './Onboarding/OnboardingProgress';

export function OnboardingSituationsScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <SituationsForm
      progress={<OnboardingProgress stepNumber={1} />}
      saveLabel={t('actions.continue')}
      onSaved={() => navigation.navigate('OnboardingGoals')}
    />
  );
}

export function EditSituationsScreen({ navigation }) {
  return <SituationsForm onSaved={navigation.goBack} />;
}

function SituationsForm({ progress, saveLabel, onSaved }) {
  const { t } = useTranslation('onboarding');
  const dispatch = useDispatch();
  const savedSituations = useSelector(selectProfile).situations;
  const [editedSituations, setEditedSituations] = useState(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const situations = editedSituations ?? savedSituations;
  const isEmpty = situations.length === 0;

  async function handleSave() {
    setIsSubmitted(true);
    if (!isEmpty) {
      await dispatch(updateProfile({ situations }));
      onSaved();
    }
  }

  return (
    <Screen
      footer={
        <>
          {isSubmitted && isEmpty ? <Hint message={t('situations.emptyHint')} /> : null}
          <SaveButton label={saveLabel} onSave={handleSave} />
        </>
      }
    >
      <ScreenHeader
        actions={progress}
        title={<AccentedText i18nKey="onboarding:situations.title" />}
        subtitle={t('situations.subtitle')}
      />
      <SituationPicker value={situations} onChange={setEditedSituations} />
    </Screen>
  );
}
