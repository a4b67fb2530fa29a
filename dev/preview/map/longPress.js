const LONG_PRESS_MS = 500;

/** Reports a held mouse button, a held touch or a right click. Returns the function that stops it. */
export function watchLongPress(map, onLongPress) {
  let timeoutId;
  const cancelTimeout = () => clearTimeout(timeoutId);

  function reportLongPress({ latlng }) {
    cancelTimeout();
    onLongPress({ lat: latlng.lat, lng: latlng.lng });
  }

  const handlers = {
    mousedown(event) {
      timeoutId = setTimeout(() => {
        suppressNextClick(map.getContainer());
        reportLongPress(event);
      }, LONG_PRESS_MS);
    },
    mouseup: cancelTimeout,
    movestart: cancelTimeout,
    contextmenu: reportLongPress,
  };
  map.on(handlers);

  return () => {
    cancelTimeout();
    map.off(handlers);
  };
}

/** Releasing the button after a long press must not also press the line under it. */
function suppressNextClick(container) {
  container.addEventListener('click', event => event.stopPropagation(), {
    capture: true,
    once: true,
  });
}
