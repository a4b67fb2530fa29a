import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { useToast } from '../../components/ToastHost';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { attachRoute, selectRouteStep } from '../../store/savedRoutes';

/**
 * `requestAttach({route, step})` saves and attaches a route, and then calls `onAttached`.
 * Render `moveSheet`, which asks first when the route belongs to another step.
 */
export function useAttachRoute(onAttached) {
  const { t } = useTranslation('routes');
  const store = useStore();
  const showToast = useToast();
  const [pendingMove, setPendingMove] = useState(null);

  async function commitAttachment({ route, step }) {
    await store.dispatch(attachRoute(route, step.id));
    showToast(t('step.attachedToast', { title: step.title }));
    onAttached();
  }

  const request = useAsyncAction(async ({ route, step }) => {
    const previousStep = selectRouteStep(store.getState(), route);
    if (previousStep && previousStep.id !== step.id) {
      setPendingMove({ route, step, previousStep });
    } else {
      await commitAttachment({ route, step }).catch(() => showToast(t('common:errors.saveFailed')));
    }
  });

  return {
    requestAttach: request.run,
    moveSheet: pendingMove ? (
      <ConfirmSheet
        title={t('step.moveTitle')}
        message={t('step.moveMessage', { title: pendingMove.previousStep.title })}
        confirmLabel={t('step.moveConfirm')}
        confirmVariant="primary"
        onConfirm={() => commitAttachment(pendingMove)}
        onClose={() => setPendingMove(null)}
      />
    ) : null,
  };
}
