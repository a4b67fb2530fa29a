import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { SaveButton } from '../../components/SaveButton';
import { Screen } from '../../components/Screen/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDiscardGuard } from '../../components/Sheet/useDiscardGuard';
import { pickChangedFields } from '../../domain/changedFields';
import { useDateFormats } from '../../hooks/useDateFormats';
import { selectIsOnlyCompletion, updateReflection } from '../../store/reflections';
import { DeleteDriveButton } from './DeleteDriveButton';
import { ReflectionFields } from './ReflectionFields';
import { ReflectionHeader } from './ReflectionHeader';
import { useReflectionForm } from './useReflectionForm';

const OUTCOMES = ['repeat', 'complete'];

export function EditReflectionForm({ driveSession }) {
  const { t } = useTranslation('drive');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { formatDay } = useDateFormats();
  const isOnlyCompletion = useSelector(state => selectIsOnlyCompletion(state, driveSession));
  const [initialValues] = useState({
    comfort: driveSession.comfort,
    note: driveSession.note ?? '',
    outcome: driveSession.outcome,
  });
  const form = useReflectionForm(initialValues);
  const [outcome, setOutcome] = useState(initialValues.outcome);
  const { allowLeaving, discardSheet } = useDiscardGuard(
    !isEqual({ ...form.values, outcome }, initialValues),
  );

  function handleDone() {
    allowLeaving();
    navigation.goBack();
  }

  async function handleSave() {
    const reflection = form.submitForm();
    if (reflection) {
      const changedFields = pickChangedFields({ ...reflection, outcome }, initialValues);
      await dispatch(updateReflection(driveSession, changedFields));
      handleDone();
    }
  }

  return (
    <Screen ref={form.scrollRef} footer={<SaveButton onSave={handleSave} />}>
      <ReflectionHeader
        stepTitle={driveSession.stepTitle}
        titleKey="edit"
        subtitle={formatDay(driveSession.startedAt)}
        action={<DeleteDriveButton driveSession={driveSession} onDone={handleDone} />}
      />
      <ReflectionFields form={form} expectedComfort={driveSession.expectedComfort} />
      <AppText variant="label">{t('reflection.outcomeLabel')}</AppText>
      <SegmentedControl
        label={t('reflection.outcomeLabel')}
        options={OUTCOMES.map(value => ({ value, label: t(`reflection.outcomes.${value}`) }))}
        value={outcome}
        onChange={setOutcome}
      />
      {isOnlyCompletion && outcome === 'repeat' ? (
        <Banner isAnnounced message={t('reflection.undoCompletion')} />
      ) : null}
      {discardSheet}
    </Screen>
  );
}
