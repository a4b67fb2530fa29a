import isEqual from 'fast-deep-equal';
import SquareParking from 'lucide-react-native/icons/square-parking';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { SaveButton } from '../../components/SaveButton';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { useDiscardGuard } from '../../components/Sheet/useDiscardGuard';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { pickChangedFields } from '../../domain/changedFields';
import { isStepTitleValid, MIN_LEVEL } from '../../domain/ladder';
import { MAX_TEXT_LENGTHS, normalizeLine } from '../../domain/text';
import { SituationChips } from '../Practice/SituationChips';
import { useOrderedSituations } from '../Practice/useOrderedSituations';
import { LevelPicker } from './LevelPicker';

/** `onSave` receives all fields, and then only those that the user changed. */
export function StepForm({ heading, saveLabel, initialFields = {}, onSave, onSaved }) {
  const { t } = useTranslation('practice');
  const scrollRef = useRef(null);
  const situations = useOrderedSituations(initialFields.situation);
  const [initialValues] = useState({
    title: initialFields.title ?? '',
    situation: situations[0],
    level: initialFields.level ?? MIN_LEVEL,
    isStationary: initialFields.isStationary ?? false,
  });
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const fields = { ...values, title: normalizeLine(values.title) };
  const { allowLeaving, discardSheet } = useDiscardGuard(!isEqual(fields, initialValues));

  function updateValues(patch) {
    setValues({ ...values, ...patch });
  }

  async function handleSave() {
    setIsSubmitted(true);
    if (!isStepTitleValid(fields.title)) {
      scrollRef.current.scrollTo({ y: 0 });
      return;
    }
    await onSave(fields, pickChangedFields(fields, initialValues));
    allowLeaving();
    onSaved();
  }

  return (
    <Screen ref={scrollRef} footer={<SaveButton label={saveLabel} onSave={handleSave} />}>
      <ScreenHeader title={heading} />
      <TextField
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        returnKeyType="done"
        maxLength={MAX_TEXT_LENGTHS.stepTitle}
        value={values.title}
        hint={isSubmitted && !fields.title ? t('editor.titleHint') : null}
        onChangeText={title => updateValues({ title })}
      />
      <AppText variant="label">{t('editor.situation')}</AppText>
      <SituationChips
        situations={situations}
        value={values.situation}
        onChange={situation => updateValues({ situation })}
      />
      <LevelPicker value={values.level} onChange={level => updateValues({ level })} />
      <ListGroup>
        <SwitchRow
          icon={SquareParking}
          title={t('editor.stationary.title')}
          subtitle={t('editor.stationary.subtitle')}
          isOn={values.isStationary}
          onChange={isStationary => updateValues({ isStationary })}
        />
      </ListGroup>
      {discardSheet}
    </Screen>
  );
}
