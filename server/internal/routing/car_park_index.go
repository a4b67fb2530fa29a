package routing

import (
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/tidwall/rtree"

	"layby/internal/roadgraph"
)

// maxRoadsideDistanceM is measured from a road to the edge of a car park.
const maxRoadsideDistanceM = 50

// carParkIndex finds car parks by road and by location.
type carParkIndex struct {
	// roadside is indexed by SegmentID, and is nil where a segment has no car park beside it.
	roadside []*roadsideCarPark
	tree     rtree.RTreeG[*roadgraph.CarPark]
}

// roadsideCarPark is the nearest car park to a segment, with its projection on that segment.
type roadsideCarPark struct {
	carPark    *roadgraph.CarPark
	projection roadgraph.Projection
}

func newCarParkIndex(graph *roadgraph.Graph, segmentIndex *roadgraph.SegmentIndex) *carParkIndex {
	index := &carParkIndex{roadside: make([]*roadsideCarPark, len(graph.Segments))}
	for position := range graph.CarParks {
		carPark := &graph.CarParks[position]
		index.tree.Insert(carPark.Point, carPark.Point, carPark)
		for projection := range segmentIndex.FindWithin(carPark.Point, carPark.GetRadiusM()+maxRoadsideDistanceM) {
			nearest := index.roadside[projection.Segment]
			if graph.IsStoppable(projection.Segment) && (nearest == nil || projection.DistanceM < nearest.projection.DistanceM) {
				index.roadside[projection.Segment] = &roadsideCarPark{carPark, projection}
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
