import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Hint } from '../../components/Hint';
import { Screen } from '../../components/Screen/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDateFormats } from '../../hooks/useDateFormats';
import { returnToHome } from '../../navigation/practiceActions';
import { saveReflectionDraft, selectReflectionDraft } from '../../store/reflectionDrafts';
import { addReflection } from '../../store/reflections';
import { DeleteDriveButton } from './DeleteDriveButton';
import { OutcomeButtons } from './OutcomeButtons';
import { ReflectionFields } from './ReflectionFields';
import { ReflectionHeader } from './ReflectionHeader';
import { SupportChips } from './SupportChips';
import { useReflectionForm } from './useReflectionForm';

/** @param {{mode: 'afterDrive' | 'skipped' | 'unrecorded', driveSession: object, draftId: string}} props */
export function NewReflectionForm({ mode, driveSession, draftId }) {
  const { t } = useTranslation('drive');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { formatDay } = useDateFormats();
  const draft = useSelector(state => selectReflectionDraft(state, draftId));
  const [draftError, setDraftError] = useState(null);
  const form = useReflectionForm(draft, handleChange);
  const saving = useAsyncAction(handleSave);
  const isSkipped = mode === 'skipped';
  const isAfterStationaryStep = mode === 'afterDrive' && !driveSession.movingStartedAt;

  function handleChange(values) {
    dispatch(saveReflectionDraft(draftId, values)).then(() => setDraftError(null), setDraftError);
  }

  async function handleSave(outcome) {
    const reflection = form.submitForm();
    if (!reflection) {
      return;
    }
    await dispatch(addReflection(driveSession, { ...reflection, outcome }, draftId));
    if (isSkipped) {
      navigation.goBack();
    } else {
      navigation.dispatch(returnToHome());
    }
  }

  return (
    <Screen
      ref={form.scrollRef}
      footer={
        <>
          {saving.error || draftError ? <Hint message={t('common:errors.saveFailed')} /> : null}
          <OutcomeButtons onChoose={saving.run} />
        </>
      }
    >
      <ReflectionHeader
        stepTitle={driveSession.stepTitle}
        titleKey={isAfterStationaryStep ? 'afterStationary' : mode}
        subtitle={isSkipped ? formatDay(driveSession.startedAt) : null}
        action={
          isSkipped ? (
            <DeleteDriveButton driveSession={driveSession} onDone={navigation.goBack} />
          ) : null
        }
      />
      {mode === 'afterDrive' ? <SupportChips driveSession={driveSession} /> : null}
      <ReflectionFields form={form} expectedComfort={driveSession.expectedComfort} />
    </Screen>
  );
}
