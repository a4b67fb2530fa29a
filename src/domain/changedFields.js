import isEqual from 'fast-deep-equal';

/** A form saves only these, so that it keeps what sync changed in other fields while it was open. */
export function pickChangedFields(values, initialValues) {
  return Object.fromEntries(
    Object.entries(values).filter(([field, value]) => !isEqual(value, initialValues[field])),
  );
}
