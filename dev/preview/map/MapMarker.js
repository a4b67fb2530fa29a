import L from 'leaflet';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

const CENTERED_STYLE = { display: 'flex', width: 'max-content', translate: '-50% -50%' };
// Leaflet adds a marker's vertical pixel position to its offset.
const Z_INDEX_STEP = 1000;

export function MapMarker({ map, coordinate: { lat, lng }, zIndex, children }) {
  const [container] = useState(() => document.createElement('div'));

  useEffect(() => {
    const icon = L.divIcon({ html: container, className: '', iconSize: [0, 0] });
    const marker = L.marker([lat, lng], {
      icon,
      zIndexOffset: zIndex * Z_INDEX_STEP,
      interactive: false,
      keyboard: false,
    }).addTo(map);
    return () => marker.remove();
  }, [map, container, lat, lng, zIndex]);

  return createPortal(<div style={CENTERED_STYLE}>{children}</div>, container);
}
