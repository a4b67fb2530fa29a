import { useRef, useState } from 'react';
import { findInvalidReflectionField } from '../../domain/reflections';
import { normalizeText } from '../../domain/text';

/**
 * Holds the state of ReflectionFields; pass `scrollRef` to their Screen. `submitForm` returns the
 * values as they are stored, or scrolls to the field that prevents the save and returns null.
 */
export function useReflectionForm(initialValues, onChange) {
  const scrollRef = useRef(null);
  const offsetsByFieldRef = useRef({});
  const [values, setValues] = useState({
    comfort: initialValues?.comfort ?? null,
    note: initialValues?.note ?? '',
  });
  const [isSubmitted, setIsSubmitted] = useState(false);

  function updateValues(patch) {
    const nextValues = { ...values, ...patch };
    setValues(nextValues);
    onChange?.(nextValues);
  }

  function recordFieldLayout(field, { nativeEvent }) {
    offsetsByFieldRef.current[field] = nativeEvent.layout.y;
  }

  function submitForm() {
    const reflection = { comfort: values.comfort, note: normalizeText(values.note) };
    const invalidField = findInvalidReflectionField(reflection);
    setIsSubmitted(true);
    if (invalidField) {
      scrollRef.current.scrollTo({ y: offsetsByFieldRef.current[invalidField] });
      return null;
    }
    return reflection;
  }

  return { scrollRef, values, isSubmitted, updateValues, recordFieldLayout, submitForm };
}
