import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { Screen } from '../../components/Screen/Screen';
import { WrapRow } from '../../components/WrapRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDateFormats } from '../../hooks/useDateFormats';
import { returnToHome } from '../../navigation/practiceActions';
import { saveReflectionDraft, selectReflectionDraft } from '../../store/reflectionDrafts';
import { addReflection } from '../../store/reflections';
import { createStylesHook } from '../../theme';
import { DeleteDriveButton } from './DeleteDriveButton';
import { ReflectionFields } from './ReflectionFields';
import { ReflectionHeader } from './ReflectionHeader';
import { SupportChips } from './SupportChips';
import { useReflectionForm } from './useReflectionForm';

const OUTCOME_ICONS = { repeat: Repeat, complete: Check };
const OUTCOME_BUTTON_MIN_WIDTH = 164;

/** @param {{mode: 'afterDrive' | 'skipped' | 'unrecorded', driveSession: object, draftId: string}} props */
export function NewReflectionForm({ mode, driveSession, draftId }) {
  const { t } = useTranslation('drive');
  const styles = useStyles();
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
    const reflection = form.submit();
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
      footer={
        <>
          <Hint message={form.hint} />
          {saving.error || draftError ? <Hint message={t('common:errors.saveFailed')} /> : null}
          <WrapRow>
            {Object.entries(OUTCOME_ICONS).map(([outcome, icon]) => (
              <Button
                key={outcome}
                icon={icon}
                label={t(`reflection.outcomes.${outcome}`)}
                onPress={() => saving.run(outcome)}
                style={styles.outcome}
              />
            ))}
          </WrapRow>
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
      <ReflectionFields
        values={form.values}
        expectedComfort={driveSession.expectedComfort}
        onChange={form.updateValues}
      />
    </Screen>
  );
}

// The two outcomes have the same width, so that neither looks like the better one.
const useStyles = createStylesHook(({ fontScale }) => ({
  outcome: { flexGrow: 1, flexShrink: 1, flexBasis: OUTCOME_BUTTON_MIN_WIDTH * fontScale },
}));
