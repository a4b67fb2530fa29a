import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { AccentedText } from '../components/AccentedText';
import { Card } from '../components/Card';
import { CheckboxRow } from '../components/CheckboxRow';
import { Hint } from '../components/Hint';
import { SaveButton } from '../components/SaveButton';
import { Screen } from '../components/Screen/Screen';
import { ScreenHeader } from '../components/Screen/ScreenHeader';
import { areGoalsValid, MAX_GOAL_COUNT } from '../domain/goals';
import { chooseGoals } from '../store/account';
import { selectAccountState } from '../store/accountSelectors';
import { selectProfile } from '../store/selectors';

export function GoalChoiceScreen({ navigation }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const { goals } = useSelector(selectProfile);
  const { goalCandidates } = useSelector(selectAccountState);
  const [candidates] = useState(() => [...new Set([...goals, ...goalCandidates])]);
  const [selectedGoals, setSelectedGoals] = useState(goals);

  const excessCount = selectedGoals.length - MAX_GOAL_COUNT;
  const hint = excessCount > 0 ? t('goals.tooMany', { count: excessCount }) : t('goals.none');
  const isValid = areGoalsValid(selectedGoals);

  function handleChange(goal, isChecked) {
    setSelectedGoals(
      isChecked ? [...selectedGoals, goal] : selectedGoals.filter(selected => selected !== goal),
    );
  }

  async function handleSave() {
    if (isValid) {
      await dispatch(chooseGoals(selectedGoals));
      navigation.goBack();
    }
  }

  return (
    <Screen
      footer={
        <>
          <Hint message={isValid ? null : hint} />
          <SaveButton label={t('goals.save')} onSave={handleSave} />
        </>
      }
    >
      <ScreenHeader
        title={<AccentedText i18nKey="account:goals.title" />}
        subtitle={t('goals.subtitle', { count: candidates.length })}
      />
      <Card>
        {candidates.map(goal => (
          <CheckboxRow
            key={goal}
            label={goal}
            isChecked={selectedGoals.includes(goal)}
            onChange={isChecked => handleChange(goal, isChecked)}
          />
        ))}
      </Card>
    </Screen>
  );
}
