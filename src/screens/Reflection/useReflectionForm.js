import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findReflectionError } from '../../domain/reflections';
import { normalizeText } from '../../domain/text';

/**
 * Holds the rating and the note. `submit` returns them as they are stored, or null when
 * they cannot be saved, in which case `hint` says why.
 */
export function useReflectionForm(initialValues, onChange) {
  const { t } = useTranslation('drive');
  const [values, setValues] = useState({
    comfort: initialValues?.comfort ?? null,
    note: initialValues?.note ?? '',
  });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const reflection = { comfort: values.comfort, note: normalizeText(values.note) };
  const errorCode = findReflectionError(reflection);

  function updateValues(patch) {
    const nextValues = { ...values, ...patch };
    setValues(nextValues);
    onChange?.(nextValues);
  }

  function submit() {
    setIsSubmitted(true);
    return errorCode ? null : reflection;
  }

  const hint = isSubmitted && errorCode ? t(`reflection.hints.${errorCode}`) : null;
  return { values, hint, updateValues, submit };
}
