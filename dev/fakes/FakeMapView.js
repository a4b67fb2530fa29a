import { View } from 'react-native';

/**
 * Exposes its props under the test id "map", so that a test can read them and call
 * `fireEvent(map, 'longPress', coordinate)`. Lines are "map-line-ID" and markers "map-marker-ID".
 */
export function FakeMapView(props) {
  return (
    <View testID="map" {...props}>
      {props.lines.map(({ id, onPress }) => (
        <View key={id} testID={`map-line-${id}`} onPress={onPress} />
      ))}
      {props.markers.map(({ id, element }) => (
        <View key={id} testID={`map-marker-${id}`}>
          {element}
        </View>
      ))}
    </View>
  );
}
