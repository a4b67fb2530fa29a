import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useToast } from '../components/ToastHost';

/** Returns a function that dispatches the write of a control without a Save button, and reports a failure. */
export function useAutoSave() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();

  return function saveChange(writeThunk) {
    return dispatch(writeThunk).catch(() => showToast(t('errors.saveFailed')));
  };
}
