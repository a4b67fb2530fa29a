import isEqual from 'fast-deep-equal';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { AccentedText } from '../components/AccentedText';
import { AppText } from '../components/AppText';
import { SaveButton } from '../components/SaveButton';
import { Screen } from '../components/Screen/Screen';
import { ScreenHeader } from '../components/Screen/ScreenHeader';
import { useDiscardGuard } from '../components/Sheet/useDiscardGuard';
import { TextField } from '../components/TextField';
import { formatPhone, parsePhone } from '../domain/phoneNumbers';
import { countCodePoints, MAX_TEXT_LENGTHS, normalizeLine } from '../domain/text';
import { useServices } from '../services/ServicesContext';
import { saveRecord } from '../store/records';
import { selectContactById } from '../store/selectors';
import { DeleteContactButton } from './Contacts/DeleteContactButton';
import { PickContactButton } from './Contacts/PickContactButton';

/** Edits the contact of `contactId`, or adds one. */
export function ContactEditorScreen({ navigation, route }) {
  const { t } = useTranslation('contacts');
  const dispatch = useDispatch();
  const region = useServices().locale.getRegion();
  const contactId = route.params?.contactId;
  const contact = useSelector(state => selectContactById(state, contactId));
  const nameInputRef = useRef(null);
  const numberInputRef = useRef(null);
  const [initialValues] = useState(() => ({
    name: contact?.name ?? '',
    number: contact ? formatPhone(contact.phone, region) : '',
  }));
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { allowLeaving, discardSheet } = useDiscardGuard(!isEqual(values, initialValues));
  const name = normalizeLine(values.name);
  const { phone, errorCode } = parsePhone(values.number, region);
  const numberHint = isSubmitted && errorCode ? t(`editor.numberHints.${errorCode}`) : null;

  function handleDone() {
    allowLeaving();
    navigation.goBack();
  }

  async function handleSave() {
    setIsSubmitted(true);
    if (name === '' || countCodePoints(name) > MAX_TEXT_LENGTHS.contactName) {
      nameInputRef.current.focus();
    } else if (errorCode) {
      numberInputRef.current.focus();
    } else {
      await dispatch(saveRecord('contact', contactId ?? createUuid(), { name, phone }));
      handleDone();
    }
  }

  return (
    <Screen footer={<SaveButton onSave={handleSave} />}>
      <ScreenHeader
        title={<AccentedText i18nKey={`contacts:editor.titles.${contactId ? 'edit' : 'add'}`} />}
        actions={contact ? <DeleteContactButton contact={contact} onDeleted={handleDone} /> : null}
      />
      {contactId ? null : <PickContactButton onPick={setValues} />}
      <TextField
        ref={nameInputRef}
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        maxLength={MAX_TEXT_LENGTHS.contactName}
        value={values.name}
        hint={isSubmitted && name === '' ? t('editor.nameHint') : null}
        onChangeText={text => setValues({ ...values, name: text })}
        onSubmitEditing={() => numberInputRef.current.focus()}
      />
      <TextField
        ref={numberInputRef}
        label={t('editor.number')}
        inputMode="tel"
        value={values.number}
        hint={numberHint}
        onChangeText={text => setValues({ ...values, number: text })}
      />
      {numberHint ? null : (
        <AppText variant="caption" color="textSecondary">
          {t('editor.numberHelp')}
        </AppText>
      )}
      {discardSheet}
    </Screen>
  );
}
