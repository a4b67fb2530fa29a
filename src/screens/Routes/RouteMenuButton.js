import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { Sheet } from '../../components/Sheet/Sheet';
import { useToast } from '../../components/ToastHost';
import { deleteRoute, selectRouteNotes } from '../../store/savedRoutes';
import { RouteNameSheet } from './RouteNameSheet';

/** Renames or deletes a saved route. */
export function RouteMenuButton({ route, variant = 'plain', onDeleted }) {
  const { t } = useTranslation('routes');
  const [openSheet, setOpenSheet] = useState(null);
  const handleClose = () => setOpenSheet(null);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant={variant}
        label={t('saved.menu', { name: route.name })}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' ? (
        <Sheet title={route.name} onClose={handleClose}>
          <Button
            variant="secondary"
            icon={Pencil}
            label={t('saved.rename')}
            onPress={() => setOpenSheet('rename')}
          />
          <Button
            variant="danger"
            icon={Trash}
            label={t('saved.delete')}
            onPress={() => setOpenSheet('delete')}
          />
          <Button variant="secondary" label={t('common:actions.cancel')} onPress={handleClose} />
        </Sheet>
      ) : null}
      {openSheet === 'rename' ? <RouteNameSheet route={route} onClose={handleClose} /> : null}
      {openSheet === 'delete' ? (
        <DeleteRouteSheet route={route} onDeleted={onDeleted} onClose={handleClose} />
      ) : null}
    </>
  );
}

function DeleteRouteSheet({ route, onDeleted, onClose }) {
  const { t } = useTranslation('routes');
  const dispatch = useDispatch();
  const showToast = useToast();
  const noteCount = useSelector(state => selectRouteNotes(state, route.id).length);

  async function handleConfirm() {
    await dispatch(deleteRoute(route.id));
    showToast(t('saved.deletedToast'));
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      title={t('saved.deleteTitle', { name: route.name })}
      message={t('saved.deleteMessage', { count: noteCount })}
      confirmLabel={t('saved.deleteConfirm')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
