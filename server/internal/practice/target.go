package practice

import (
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
	"github.com/paulmach/orb/geo"

	"layby/internal/roadgraph"
)

const (
	// A feature of a route is located at its start, which fixes the direction of travel too.
	maxTargetStartDistanceM = 5
	// Any other point may lie anywhere along the feature.
	maxTargetDistanceM         = 60
	maxTargetEntranceDistanceM = 5000
)

// Target is one particular feature.
type Target struct {
	Feature roadgraph.FeatureSet
	Point   orb.Point
}

func (s *search) listTargetGoals(target Target) []goal {
	switch target.Feature {
	case roadgraph.Parking:
		return s.listFixedGoals(roadgraph.Parking, s.listCarParkPassages(s.findCarParkAt(target.Point)))
	case roadgraph.HighwayExit:
		return s.listFixedGoals(roadgraph.Highway, s.findPassagesAt(roadgraph.Highway, target.Point))
	default:
		return s.listFixedGoals(target.Feature, s.findPassagesAt(target.Feature, target.Point))
	}
}

// findPassagesAt returns the passages of feature that start at point or, failing that, pass it.
func (s *search) findPassagesAt(feature roadgraph.FeatureSet, point orb.Point) []passage {
	var approaches []roadgraph.EdgeID
	bound := geo.NewBoundAroundPoint(point, maxTargetEntranceDistanceM)
	for _, segment := range s.graph.Segments {
		if bound.Contains(s.graph.Points[segment.FirstPoint]) || bound.Contains(s.graph.Points[segment.EndPoint-1]) {
			for edge := segment.FirstEdge; edge < segment.EndEdge; edge++ {
				approaches = append(approaches, edge)
			}
		}
	}

	var starting, passing []passage
	vicinity := geo.NewBoundAroundPoint(point, maxTargetDistanceM)
	isInVicinity := func(edge roadgraph.EdgeID) bool {
		return len(clip.LineString(vicinity, s.graph.GetGeometry(s.graph.Edges[edge].Segment))) > 0
	}
	for _, p := range s.findPassages(feature, approaches) {
		if start := s.graph.GetPointAt(p.edges[1], 0); geo.Distance(start, point) <= maxTargetStartDistanceM {
			starting = append(starting, p)
		} else if vicinity.Contains(start) || slices.ContainsFunc(p.edges[1:len(p.edges)-1], isInVicinity) {
			passing = append(passing, p)
		}
	}
	if len(starting) > 0 {
		return starting
	}
	return passing
}
