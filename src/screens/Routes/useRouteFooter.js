import { useState } from 'react';
import { RouteFooter } from './RouteFooter';
import { RouteNameSheet } from './RouteNameSheet';
import { useAttachRoute } from './useAttachRoute';
import { useHandOff } from './useHandOff';

/**
 * Returns a route's `footer` and the `footerSheets` that it opens. Render the sheets beside
 * MapScreen: large text moves the footer into the list, which remounts it.
 */
export function useRouteFooter({ route, step, onAttached }) {
  const [editedRoute, setEditedRoute] = useState(null);
  const { requestAttach, moveSheet } = useAttachRoute(onAttached);
  const { requestHandOff, handOffSheet } = useHandOff();

  return {
    footer: (
      <RouteFooter
        route={route}
        onAttach={step ? () => requestAttach({ route, step }) : undefined}
        onEditName={setEditedRoute}
        onHandOff={() => requestHandOff(route)}
      />
    ),
    footerSheets: (
      <>
        {editedRoute ? (
          <RouteNameSheet route={editedRoute} onClose={() => setEditedRoute(null)} />
        ) : null}
        {handOffSheet}
        {moveSheet}
      </>
    ),
  };
}
