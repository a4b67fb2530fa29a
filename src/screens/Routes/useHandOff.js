import { useState } from 'react';
import { hasUnsupportedAvoidance } from '../../domain/navigatorUrl';
import { HandOffSheet } from './HandOffSheet';
import { useOpenNavigator } from './useOpenNavigator';

/**
 * `requestHandOff(route)` opens the navigator. Render `handOffSheet`, which comes first when there
 * is something to choose or to know.
 */
export function useHandOff() {
  const openNavigator = useOpenNavigator();
  const [pendingRoute, setPendingRoute] = useState(null);

  function handleOpen(options) {
    setPendingRoute(null);
    openNavigator(pendingRoute, options);
  }

  function requestHandOff(route) {
    if (route.viaPoints.length > 0 || hasUnsupportedAvoidance(route.avoidance)) {
      setPendingRoute(route);
    } else {
      openNavigator(route, { hasViaPoints: false });
    }
  }

  return {
    requestHandOff,
    handOffSheet: pendingRoute ? (
      <HandOffSheet
        route={pendingRoute}
        onOpen={handleOpen}
        onClose={() => setPendingRoute(null)}
      />
    ) : null,
  };
}
