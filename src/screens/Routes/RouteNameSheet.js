import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { PromptSheet } from '../../components/Sheet/PromptSheet';
import { useToast } from '../../components/ToastHost';
import { MAX_TEXT_LENGTHS } from '../../domain/text';
import { saveRoute } from '../../store/savedRoutes';

export function RouteNameSheet({ route, onClose }) {
  const { t } = useTranslation('routes');
  const dispatch = useDispatch();
  const showToast = useToast();

  async function handleSave(name) {
    await dispatch(saveRoute(route, name));
    showToast(t('saved.savedToast'));
  }

  return (
    <PromptSheet
      title={route.id ? t('saved.renameTitle') : t('saved.saveTitle')}
      label={t('saved.nameField')}
      initialValue={route.name}
      maxLength={MAX_TEXT_LENGTHS.routeName}
      emptyHint={t('saved.nameHint')}
      returnKeyType="done"
      selectTextOnFocus
      onSave={handleSave}
      onClose={onClose}
    />
  );
}
