import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AccentedText } from '../components/AccentedText';
import { returnToHome } from '../navigation/practiceActions';
import { selectStepById } from '../store/selectors';
import { addSmallerStep, addStep, updateStep } from '../store/steps';
import { MissingRecordScreen } from './MissingRecordScreen';
import { StepForm } from './StepEditor/StepForm';

/**
 * Edits the step of `stepId`, or adds one that starts from `initialFields`.
 * With `isSmallerVersion`, the new step becomes the current one.
 */
export function StepEditorScreen({ navigation, route }) {
  const { t } = useTranslation('practice');
  const dispatch = useDispatch();
  const { stepId, initialFields, isSmallerVersion } = route.params ?? {};
  const step = useSelector(state => selectStepById(state, stepId));

  if (stepId && !step) {
    return <MissingRecordScreen type="step" />;
  }
  if (step) {
    return (
      <StepForm
        heading={<AccentedText i18nKey="practice:editor.titles.edit" />}
        initialFields={step}
        onSave={(fields, changedFields) => dispatch(updateStep(step, changedFields))}
        onSaved={navigation.goBack}
      />
    );
  }
  if (isSmallerVersion) {
    return (
      <StepForm
        heading={<AccentedText i18nKey="practice:editor.titles.smaller" />}
        saveLabel={t('editor.saveSmaller')}
        initialFields={initialFields}
        onSave={fields => dispatch(addSmallerStep(fields))}
        onSaved={() => navigation.dispatch(returnToHome())}
      />
    );
  }
  return (
    <StepForm
      heading={<AccentedText i18nKey="practice:editor.titles.add" />}
      initialFields={initialFields}
      onSave={fields => dispatch(addStep({ ...initialFields, ...fields }))}
      onSaved={navigation.goBack}
    />
  );
}
