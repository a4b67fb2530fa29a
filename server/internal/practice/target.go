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
	maxExactTargetDistanceM = 5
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

// findPassagesAt returns the passages of feature that start at point or, failing that, pass closest to it.
func (s *search) findPassagesAt(feature roadgraph.FeatureSet, point orb.Point) []passage {
	passages := s.findPassages(feature, s.listEdgesAround(point), 0)
	exactBound, looseBound := geo.NewBoundAroundPoint(point, maxExactTargetDistanceM), geo.NewBoundAroundPoint(point, maxTargetDistanceM)
	for _, isMatch := range []func(passage) bool{
		func(p passage) bool { return s.startsWithin(p, exactBound) },
		func(p passage) bool { return s.passesWithin(p, exactBound) },
		func(p passage) bool { return s.passesWithin(p, looseBound) },
	} {
		matches := slices.DeleteFunc(slices.Clone(passages), func(p passage) bool { return !isMatch(p) })
		// The user chose this feature, so it is offered even when it is under the minimum length.
		if slices.ContainsFunc(matches, func(p passage) bool { return p.lengthM >= minLengthsM[feature] }) {
			matches = slices.DeleteFunc(matches, func(p passage) bool { return p.lengthM < minLengthsM[feature] })
		}
		if len(matches) > 0 {
			return matches
		}
	}
	return nil
}

func (s *search) listEdgesAround(point orb.Point) []roadgraph.EdgeID {
	var edges []roadgraph.EdgeID
	bound := geo.NewBoundAroundPoint(point, maxTargetEntranceDistanceM)
	for _, segment := range s.graph.Segments {
		if bound.Contains(s.graph.Points[segment.FirstPoint]) || bound.Contains(s.graph.Points[segment.EndPoint-1]) {
			for edge := segment.FirstEdge; edge < segment.EndEdge; edge++ {
				edges = append(edges, edge)
			}
		}
	}
	return edges
}

func (s *search) startsWithin(p passage, bound orb.Bound) bool {
	return bound.Contains(s.graph.GetPointAt(p.edges[1], 0))
}

func (s *search) passesWithin(p passage, bound orb.Bound) bool {
	return s.startsWithin(p, bound) || slices.ContainsFunc(p.edges[1:len(p.edges)-1], func(edge roadgraph.EdgeID) bool {
		return len(clip.LineString(bound, s.graph.GetGeometry(s.graph.Edges[edge].Segment))) > 0
	})
}
