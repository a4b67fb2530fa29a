import polyline from '@mapbox/polyline';
import L from 'leaflet';

export const MAP_COLORS = {
  light: {
    land: '#EDF0F5',
    park: '#D3EBDA',
    water: '#BBD6FA',
    ferry: '#7FA9E6',
    minor: '#FFFFFF',
    major: '#FFFFFF',
    motorway: '#FBE3AE',
  },
  dark: {
    land: '#151B2B',
    park: '#15302F',
    water: '#16315F',
    ferry: '#3A62A8',
    minor: '#252D42',
    major: '#2C354D',
    motorway: '#39425C',
  },
};

// Line widths are in points at this zoom level, and grow by ZOOM_WIDTH_FACTOR for each level above it.
const REFERENCE_ZOOM = 14;
const ZOOM_WIDTH_FACTOR = 1.65;

/** Converts the body of GET /dev/map to one layer per style, in drawing order. */
export function decodeBaseMap({ roads, water, parks }) {
  const decodePaths = shapes => shapes.map(shape => polyline.decode(shape.polyline));
  const decodeRoads = roadClass => decodePaths(roads.filter(road => road.class === roadClass));
  const decodeWater = isArea => decodePaths(water.filter(shape => shape.isArea === isArea));

  return [
    { colorName: 'park', paths: decodePaths(parks), width: 2, isArea: true },
    { colorName: 'water', paths: decodeWater(true), width: 1, isArea: true },
    { colorName: 'water', paths: decodeWater(false), width: 4 },
    { colorName: 'ferry', paths: decodeRoads('ferry'), width: 2, dashArray: '4 6' },
    { colorName: 'minor', paths: decodeRoads('minor'), width: 2.5 },
    { colorName: 'major', paths: decodeRoads('major'), width: 5 },
    { colorName: 'motorway', paths: decodeRoads('motorway'), width: 7 },
  ];
}

/** Draws decoded layers on one canvas. Returns the function that removes them. */
export function drawBaseMap(map, layers, colorScheme) {
  const renderer = L.canvas({ pane: 'tilePane', padding: 0.3 });
  const shapes = layers.map(({ colorName, paths, isArea, dashArray }) => {
    const color = MAP_COLORS[colorScheme][colorName];
    const options = { renderer, color, dashArray, interactive: false };
    return isArea
      ? L.polygon(paths, { ...options, fillOpacity: 1, fillRule: 'nonzero' })
      : L.polyline(paths, options);
  });

  function scaleWidths() {
    const scale = ZOOM_WIDTH_FACTOR ** (map.getZoom() - REFERENCE_ZOOM);
    shapes.forEach((shape, index) => shape.setStyle({ weight: layers[index].width * scale }));
  }

  scaleWidths();
  map.on('zoomend', scaleWidths);
  const group = L.layerGroup(shapes).addTo(map);

  return () => {
    map.off('zoomend', scaleWidths);
    group.remove();
    // Leaflet can still have a redraw scheduled, which throws on a removed canvas.
    requestAnimationFrame(() => renderer.remove());
  };
}
