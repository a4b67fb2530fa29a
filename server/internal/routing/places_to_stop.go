package routing

import (
	"iter"
	"math"
	"slices"
	"sort"

	"layby/internal/roadgraph"
)

const (
	// confiningFeatures are those on which a driver cannot pull over at will.
	confiningFeatures     = roadgraph.Highway | structures | roadgraph.Ferry
	minLongFeatureLengthM = 200
	// maxPlaceToStopDistanceM is measured along the route, from the nearer end of a long feature.
	maxPlaceToStopDistanceM        = 2000
	maxDestinationCarParkDistanceM = 300
	placeToStopIntervalS           = 600
)

// findPlacesToStop returns a car park at the destination, the nearest one on each side of every long
// confining feature among stretches, and further ones at intervals. A car park is listed once.
func (router *Router) findPlacesToStop(steps []step, stretches []Feature) []Feature {
	var places []Feature
	atDestination := router.newFeatureAtEnd(steps[len(steps)-1], roadgraph.Parking)
	if carPark := router.carParks.findNearest(atDestination.Point, maxDestinationCarParkDistanceM); carPark != nil {
		atDestination.Name, atDestination.Point = carPark.Name, carPark.Point
		places = append(places, atDestination)
	}
	for _, stretch := range stretches {
		if stretch.Type.HasAny(confiningFeatures) && stretch.LengthM >= minLongFeatureLengthM {
			middle := sort.Search(len(steps), func(index int) bool { return steps[index].offsetM > stretch.OffsetM+stretch.LengthM/2 })
			places = router.addPlaceNearStretch(places, slices.Backward(steps[:middle]), stretch)
			places = router.addPlaceNearStretch(places, slices.All(steps[middle:]), stretch)
		}
	}
	return router.addPlacesAtIntervals(places, steps)
}

// addPlaceNearStretch adds the first car park beside steps, which lead away from the middle of stretch.
func (router *Router) addPlaceNearStretch(places []Feature, steps iter.Seq2[int, step], stretch Feature) []Feature {
	for _, current := range steps {
		if place, isFound := router.findRoadsideCarPark(current); isFound {
			distanceM := math.Abs(place.OffsetM-(stretch.OffsetM+stretch.LengthM/2)) - stretch.LengthM/2
			if distanceM > maxPlaceToStopDistanceM {
				break
			}
			return addUnlistedPlace(places, place)
		}
	}
	return places
}

// addPlacesAtIntervals adds each car park that comes placeToStopIntervalS or more after the start
// and after the last place before it.
func (router *Router) addPlacesAtIntervals(places []Feature, steps []step) []Feature {
	for _, current := range steps {
		if current.offsetS+current.durationS < placeToStopIntervalS {
			continue
		}
		place, isFound := router.findRoadsideCarPark(current)
		isRecent := func(listed Feature) bool {
			return listed.OffsetS <= place.OffsetS && place.OffsetS-listed.OffsetS < placeToStopIntervalS
		}
		if isFound && place.OffsetS >= placeToStopIntervalS && !slices.ContainsFunc(places, isRecent) {
			places = addUnlistedPlace(places, place)
		}
	}
	return places
}

func addUnlistedPlace(places []Feature, place Feature) []Feature {
	if slices.ContainsFunc(places, func(listed Feature) bool { return listed.Point == place.Point }) {
		return places
	}
	return append(places, place)
}

func (router *Router) findRoadsideCarPark(current step) (place Feature, isFound bool) {
	roadside := router.carParks.roadside[router.graph.Edges[current.edge].Segment]
	if roadside == nil || !current.isDriven() {
		return Feature{}, false
	}
	fraction := router.graph.ConvertFraction(current.edge, roadside.projection.Fraction)
	if fraction < current.startFraction || fraction > current.endFraction {
		return Feature{}, false
	}
	share := (fraction - current.startFraction) / (current.endFraction - current.startFraction)
	return Feature{
		Type:    roadgraph.Parking,
		Name:    roadside.carPark.Name,
		Point:   roadside.carPark.Point,
		OffsetM: current.offsetM + share*current.lengthM,
		OffsetS: current.offsetS + share*current.durationS,
	}, true
}
