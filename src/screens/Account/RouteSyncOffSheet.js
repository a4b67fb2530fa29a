import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { deleteCloudRoutes, disableRouteSync } from '../../store/routeSync';
import { getErrorMessage } from './errorMessage';

export function RouteSyncOffSheet({ onClose }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const deletion = useAsyncAction(async () => {
    await dispatch(deleteCloudRoutes());
    onClose();
  });

  return (
    <ConfirmSheet
      title={t('routeSync.switchOff.title')}
      message={t('routeSync.switchOff.message')}
      confirmLabel={t('routeSync.switchOff.keep')}
      confirmVariant="primary"
      onConfirm={() => dispatch(disableRouteSync())}
      onClose={onClose}
    >
      <Hint message={getErrorMessage(t, deletion.error)} />
      <Button
        variant="danger"
        label={t('routeSync.switchOff.delete')}
        isLoading={deletion.isPending}
        onPress={deletion.run}
      />
    </ConfirmSheet>
  );
}
