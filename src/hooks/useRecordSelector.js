import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';

/**
 * Selects the record of a screen that can delete it. A deletion is reported in a later task, by
 * which time that screen has closed, so its exit transition does not show the missing state.
 */
export function useRecordSelector(selectRecord) {
  const record = useSelector(selectRecord);
  const deferredRecord = useDeferredValue(record);
  return record ?? deferredRecord;
}
