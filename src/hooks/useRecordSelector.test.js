import { configureStore } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { useRecordSelector } from './useRecordSelector';

const RECORD = { title: 'Cross short bridge' };

/** Returns the hook's result in each render that follows the change to nextRecord. */
function collectResults(nextRecord) {
  const store = configureStore({
    reducer: (state = { record: RECORD }, action) => action.payload ?? state,
  });
  const results = [];
  renderHook(() => results.push(useRecordSelector(state => state.record)), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  act(() => {
    store.dispatch({ type: 'recordChanged', payload: { record: nextRecord } });
  });
  return results.slice(1);
}

it('returns an edited record at once', () => {
  const editedRecord = { title: 'Cross long bridge' };

  expect(collectResults(editedRecord)[0]).toBe(editedRecord);
});

it('keeps a deleted record until the deferred render', () => {
  expect(collectResults(undefined)).toStrictEqual([RECORD, undefined]);
});
