package routing

import (
	"iter"
	"math"
	"slices"
	"sort"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/tidwall/rtree"

	"layby/internal/roadgraph"
)

const (
	// confiningFeatures are those on which a driver cannot pull over at will.
	confiningFeatures     = roadgraph.Highway | structures | roadgraph.Ferry
	minLongFeatureLengthM = 200
	// maxPlaceToStopDistanceM is measured along the route, from the nearer end of a long feature.
	maxPlaceToStopDistanceM = 2000
	// maxRoadsideDistanceM is measured from a road to the edge of a car park.
	maxRoadsideDistanceM           = 50
	maxDestinationCarParkDistanceM = 300
)

// carParkIndex finds car parks by road and by location.
type carParkIndex struct {
	roadside map[roadgraph.SegmentID]roadsideCarPark
	tree     rtree.RTreeG[*roadgraph.CarPark]
}

// roadsideCarPark is the nearest car park to a segment, with its projection on that segment.
type roadsideCarPark struct {
	carPark    *roadgraph.CarPark
	projection roadgraph.Projection
}

func newCarParkIndex(graph *roadgraph.Graph, segmentIndex *roadgraph.SegmentIndex) *carParkIndex {
	index := &carParkIndex{roadside: map[roadgraph.SegmentID]roadsideCarPark{}}
	for position := range graph.CarParks {
		carPark := &graph.CarParks[position]
		index.tree.Insert(carPark.Point, carPark.Point, carPark)
		for projection := range segmentIndex.FindWithin(carPark.Point, carPark.GetRadiusM()+maxRoadsideDistanceM) {
			nearest, hasCarPark := index.roadside[projection.Segment]
			if graph.IsStoppable(projection.Segment) && (!hasCarPark || projection.DistanceM < nearest.projection.DistanceM) {
				index.roadside[projection.Segment] = roadsideCarPark{carPark, projection}
			}
		}
	}
	return index
}

// findNearest returns the nearest car park within maxDistanceM of point, or nil.
func (index *carParkIndex) findNearest(point orb.Point, maxDistanceM float64) *roadgraph.CarPark {
	var nearest *roadgraph.CarPark
	bound := geo.NewBoundAroundPoint(point, maxDistanceM)
	index.tree.Search(bound.Min, bound.Max, func(_, _ [2]float64, carPark *roadgraph.CarPark) bool {
		if distanceM := geo.Distance(point, carPark.Point); distanceM < maxDistanceM {
			nearest, maxDistanceM = carPark, distanceM
		}
		return true
	})
	return nearest
}

// findPlacesToStop returns a car park at the destination, and the nearest one on each side of every
// long confining feature among stretches. A car park is listed once.
func (router *Router) findPlacesToStop(steps []step, stretches []Feature) []Feature {
	var places []Feature
	atDestination := router.newFeatureAtEnd(steps[len(steps)-1], roadgraph.Parking)
	if carPark := router.carParks.findNearest(atDestination.Point, maxDestinationCarParkDistanceM); carPark != nil {
		atDestination.Name, atDestination.Point = carPark.Name, carPark.Point
		places = append(places, atDestination)
	}

	addPlace := func(place Feature, isFound bool) {
		if isFound && !slices.ContainsFunc(places, func(listed Feature) bool { return listed.Point == place.Point }) {
			places = append(places, place)
		}
	}
	for _, stretch := range stretches {
		if !stretch.Type.HasAny(confiningFeatures) || stretch.LengthM < minLongFeatureLengthM {
			continue
		}
		middle := sort.Search(len(steps), func(index int) bool { return steps[index].offsetM > stretch.OffsetM+stretch.LengthM/2 })
		addPlace(router.findRoadsideCarPark(slices.Backward(steps[:middle]), stretch))
		addPlace(router.findRoadsideCarPark(slices.All(steps[middle:]), stretch))
	}
	return places
}

// findRoadsideCarPark returns the first car park beside steps, which lead away from the middle of stretch.
func (router *Router) findRoadsideCarPark(steps iter.Seq2[int, step], stretch Feature) (place Feature, isFound bool) {
	for _, current := range steps {
		roadside, hasCarPark := router.carParks.roadside[router.graph.Edges[current.edge].Segment]
		fraction := router.graph.ConvertFraction(current.edge, roadside.projection.Fraction)
		if !hasCarPark || !current.isDriven() || fraction < current.startFraction || fraction > current.endFraction {
			continue
		}
		share := (fraction - current.startFraction) / (current.endFraction - current.startFraction)
		place = Feature{
			Type:    roadgraph.Parking,
			Name:    roadside.carPark.Name,
			Point:   roadside.carPark.Point,
			OffsetM: current.offsetM + share*current.lengthM,
			OffsetS: current.offsetS + share*current.durationS,
		}
		distanceM := math.Abs(place.OffsetM-(stretch.OffsetM+stretch.LengthM/2)) - stretch.LengthM/2
		return place, distanceM <= maxPlaceToStopDistanceM
	}
	return Feature{}, false
}
