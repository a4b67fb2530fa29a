package httpapi

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/twpayne/go-polyline"

	"layby/internal/api"
	"layby/internal/roadgraph"
	"layby/internal/routing"
)

var apiFeatureTypes = map[roadgraph.FeatureSet]api.FeatureType{
	roadgraph.Highway:          api.FeatureTypeHighway,
	roadgraph.Bridge:           api.FeatureTypeBridge,
	roadgraph.Tunnel:           api.FeatureTypeTunnel,
	roadgraph.Toll:             api.FeatureTypeToll,
	roadgraph.Ferry:            api.FeatureTypeFerry,
	roadgraph.Merge:            api.FeatureTypeMerge,
	roadgraph.Roundabout:       api.FeatureTypeRoundabout,
	roadgraph.CrossTrafficTurn: api.FeatureTypeCrossTrafficTurn,
	roadgraph.HighwayExit:      api.FeatureTypeHighwayExit,
	roadgraph.TrafficSignals:   api.FeatureTypeTrafficSignals,
	roadgraph.Parking:          api.FeatureTypeParking,
	roadgraph.Stop:             api.FeatureTypeStop,
}

// toFeatureSet converts values of api.FeatureType or of an enum that is a subset of it.
func toFeatureSet[Name ~string](names ...Name) roadgraph.FeatureSet {
	var set roadgraph.FeatureSet
	for _, name := range names {
		for feature, featureType := range apiFeatureTypes {
			if featureType == api.FeatureType(name) {
				set |= feature
			}
		}
	}
	return set
}

// toFeatureNames is the inverse of toFeatureSet.
func toFeatureNames[Name ~string](set roadgraph.FeatureSet) []Name {
	names := []Name{}
	for feature := range set.All {
		names = append(names, Name(apiFeatureTypes[feature]))
	}
	return names
}

func toAPIRoutes(routes []routing.Route) []api.Route {
	return mapSlice(routes, func(route routing.Route) api.Route {
		return api.Route{
			DurationS:           roundToInt(route.DurationS),
			DistanceM:           roundToInt(route.DistanceM),
			Polyline:            encodePolyline(route.Geometry),
			MainRoadName:        route.MainRoadName,
			MaxSpeedLimitKph:    omitZero(route.MaxSpeedLimitKph),
			OverMaxSpeedLengthM: omitZero(int(math.Ceil(route.OverMaxSpeedLengthM))),
			Flags:               toFeatureNames[api.RouteFlag](route.Flags),
			UnavoidableFeatures: toFeatureNames[api.AvoidableFeature](route.Unavoidable),
			Features:            mapSlice(route.Features, toAPIFeature),
			ViaPoints: mapSlice(route.ViaPoints, func(via routing.ViaPoint) api.ViaPoint {
				return api.ViaPoint{Lat: roundDegrees(via.Point.Lat()), Lng: roundDegrees(via.Point.Lon()), OffsetM: roundToInt(via.OffsetM)}
			}),
		}
	})
}

// toAPIFeature rounds both ends of feature, so that its offset plus its length never exceeds the route's.
func toAPIFeature(feature routing.Feature) api.RouteFeature {
	return api.RouteFeature{
		Type:          apiFeatureTypes[feature.Type],
		Name:          omitZero(feature.Name),
		Lat:           roundDegrees(feature.Point.Lat()),
		Lng:           roundDegrees(feature.Point.Lon()),
		OffsetM:       roundToInt(feature.OffsetM),
		OffsetS:       roundToInt(feature.OffsetS),
		LengthM:       roundToInt(feature.OffsetM+feature.LengthM) - roundToInt(feature.OffsetM),
		DurationS:     roundToInt(feature.OffsetS+feature.DurationS) - roundToInt(feature.OffsetS),
		LaneCount:     omitZero(feature.LaneCount),
		SpeedLimitKph: omitZero(feature.SpeedLimitKph),
	}
}

func encodePolyline(line orb.LineString) string {
	coordinates := make([]float64, 0, 2*len(line))
	for _, point := range line {
		coordinates = append(coordinates, point.Lat(), point.Lon())
	}
	// The only error is a coordinate count that is not a multiple of Dim.
	encoded, _ := polyline.Codec{Dim: 2, Scale: 1e5}.EncodeFlatCoords(make([]byte, 0, 2*len(coordinates)), coordinates)
	return string(encoded)
}

// mapSlice never returns nil, which JSON would encode as null.
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

func omitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return new(value)
}

func roundToInt(value float64) int {
	return int(math.Round(value))
}

// roundDegrees keeps six decimals, about 10 cm.
func roundDegrees(degrees float64) float64 {
	return math.Round(degrees*1e6) / 1e6
}
