import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import NativeMapView, { Marker, Polyline } from 'react-native-maps';

import { MapView } from './MapView';

jest.mock('react-native-maps', () => {
  class MockMapView extends require('react').Component {
    render() {
      return <mock-map {...this.props} />;
    }
  }
  MockMapView.prototype.fitToCoordinates = jest.fn();
  return {
    __esModule: true,
    default: MockMapView,
    Marker: 'Marker',
    Polyline: 'Polyline',
    PROVIDER_GOOGLE: 'google',
  };
});

const ROUTE = [
  { lat: 38.9, lng: -77.1 },
  { lat: 38.8, lng: -77.0 },
];
const DEFAULT_PROPS = {
  colorScheme: 'light',
  lines: [],
  markers: [],
  visibleCoordinates: ROUTE,
  padding: { top: 60, right: 0, bottom: 300, left: 0 },
};

const { fitToCoordinates } = NativeMapView.prototype;
const getMap = () => screen.UNSAFE_getByType(NativeMapView);
const createMapElement = props => <MapView {...DEFAULT_PROPS} {...props} />;

function emitLayout() {
  fireEvent(getMap(), 'layout', { nativeEvent: { layout: { width: 390, height: 800 } } });
}

function renderReadyMap(props) {
  render(createMapElement(props));
  emitLayout();
  fireEvent(getMap(), 'mapReady');
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('camera', () => {
  it('fits the bounds of visibleCoordinates', () => {
    renderReadyMap();

    expect(fitToCoordinates.mock.lastCall[0]).toEqual([
      { latitude: 38.8, longitude: -77.1 },
      { latitude: 38.9, longitude: -77.0 },
    ]);
  });

  it('shows an area around a single coordinate', () => {
    renderReadyMap({ visibleCoordinates: [ROUTE[0]] });

    const [southWest, northEast] = fitToCoordinates.mock.lastCall[0];
    expect(northEast.latitude - southWest.latitude).toBeCloseTo(0.004, 6);
  });

  it('waits until the map is ready', () => {
    render(createMapElement());
    emitLayout();

    expect(fitToCoordinates).not.toHaveBeenCalled();
  });

  it.each([
    ['visibleCoordinates is empty', { visibleCoordinates: [] }],
    ['padding covers the map', { padding: { top: 100, right: 0, bottom: 700, left: 0 } }],
  ])('does not move when %s', (_condition, props) => {
    renderReadyMap(props);

    expect(fitToCoordinates).not.toHaveBeenCalled();
  });

  it('does not move when padding is recreated with equal values', () => {
    renderReadyMap();

    screen.rerender(createMapElement({ padding: { ...DEFAULT_PROPS.padding } }));

    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  it('moves when visibleCoordinates changes', () => {
    renderReadyMap();

    screen.rerender(createMapElement({ visibleCoordinates: [ROUTE[1]] }));

    expect(fitToCoordinates).toHaveBeenCalledTimes(2);
  });
});

it('mounts a new Google map when colorScheme changes', () => {
  renderReadyMap();
  const lightMap = getMap().instance;

  screen.rerender(createMapElement({ colorScheme: 'dark' }));

  expect(getMap().instance).not.toBe(lightMap);
  expect(getMap().props).toMatchObject({ provider: 'google', userInterfaceStyle: 'dark' });
});

it('reports the coordinate of a long press', () => {
  const onLongPress = jest.fn();
  renderReadyMap({ onLongPress });

  fireEvent(getMap(), 'longPress', { nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });

  expect(onLongPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

describe('lines', () => {
  const onPress = jest.fn();
  const getLines = () => screen.UNSAFE_getAllByType(Polyline);

  beforeEach(() => {
    const line = { coordinates: ROUTE, color: 'blue', width: 4 };
    renderReadyMap({
      lines: [
        { ...line, id: 'alternative', onPress },
        { ...line, id: 'selected' },
      ],
    });
  });

  it('draws later lines on top', () => {
    expect(getLines().map(line => line.props.zIndex)).toEqual([0, 1]);
  });

  it('makes only a line with onPress tappable', () => {
    expect(getLines().map(line => line.props.tappable)).toEqual([true, false]);
  });

  it('reports a press', () => {
    fireEvent.press(getLines()[0]);

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('markers', () => {
  const createMarkers = () => [{ id: 'origin', coordinate: ROUTE[0], element: <View /> }];
  const getMarkerProps = () => screen.UNSAFE_getByType(Marker).props;

  beforeEach(() => {
    renderReadyMap({ markers: createMarkers() });
    act(() => jest.advanceTimersByTime(500));
  });

  it('centres element on its coordinate', () => {
    expect(getMarkerProps()).toMatchObject({
      coordinate: { latitude: 38.9, longitude: -77.1 },
      anchor: { x: 0.5, y: 0.5 },
    });
  });

  it('stops tracking view changes once element is drawn', () => {
    expect(getMarkerProps().tracksViewChanges).toBe(false);
  });

  it('tracks view changes again when element changes', () => {
    screen.rerender(createMapElement({ markers: createMarkers() }));

    expect(getMarkerProps().tracksViewChanges).toBe(true);
  });
});
