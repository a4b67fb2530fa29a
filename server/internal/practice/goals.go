package practice

import (
	"slices"

	"layby/internal/roadgraph"
	"layby/internal/routing"
)

const (
	maxLoopCount    = 3
	highwayFeatures = roadgraph.Highway | roadgraph.Merge
)

// minLengthsM leaves out what a driver hardly notices; a shorter bridge is usually a culvert.
var minLengthsM = map[roadgraph.FeatureSet]float64{roadgraph.Bridge: 30, roadgraph.Highway: 500, roadgraph.Merge: 500}

// Situation is a value of Situation in openapi.yaml. Those without a constant get quiet streets.
type Situation string

const (
	SituationBridges           Situation = "bridges"
	SituationHighways          Situation = "highways"
	SituationMerging           Situation = "merging"
	SituationBusyIntersections Situation = "busyIntersections"
	SituationParking           Situation = "parking"
	SituationNight             Situation = "night"
)

var featuresBySituation = map[Situation][]roadgraph.FeatureSet{
	SituationBridges:           {roadgraph.Bridge},
	SituationHighways:          {roadgraph.Highway},
	SituationMerging:           {roadgraph.Merge},
	SituationBusyIntersections: {roadgraph.TrafficSignals, roadgraph.Roundabout, roadgraph.CrossTrafficTurn},
}

// goal says what some of a request's loops must contain.
type goal struct {
	// feature is 0 for a loop on quiet streets.
	feature     roadgraph.FeatureSet
	loopCount   int
	isOnHighway bool
	// listPassages may return passages that outbound does not reach.
	listPassages func(outbound *routing.Tree) []passage
}

// listGoals leaves out a goal whose feature is nowhere on the map.
func (s *search) listGoals(request Request) []goal {
	switch features := featuresBySituation[request.Situation]; {
	case request.Target != nil:
		return s.listTargetGoals(*request.Target)
	case request.Situation == SituationParking:
		return s.listFixedGoals(roadgraph.Parking, s.listCarParkPassages(s.listPracticeCarParks(request.Origin)))
	case len(features) > 0:
		return s.listFeatureGoals(features)
	default:
		return []goal{{loopCount: maxLoopCount, listPassages: listQuietPassages}}
	}
}

// listFeatureGoals shares maxLoopCount among features.
func (s *search) listFeatureGoals(features []roadgraph.FeatureSet) []goal {
	var goals []goal
	for _, feature := range features {
		if !s.mappedFeatures.HasAny(feature) {
			continue
		}
		goals = append(goals, goal{feature, maxLoopCount / len(features), feature.HasAny(highwayFeatures), func(outbound *routing.Tree) []passage {
			passages := s.findPassages(feature, slices.Concat(s.listOriginEdges(), outbound.Edges()), minLengthsM[feature])
			return slices.DeleteFunc(passages, func(p passage) bool { return !s.isWorthPractising(feature, p) })
		}})
	}
	return goals
}

func (s *search) listFixedGoals(feature roadgraph.FeatureSet, passages []passage) []goal {
	if len(passages) == 0 {
		return nil
	}
	isOnHighway := slices.ContainsFunc(passages[0].edges, func(edge roadgraph.EdgeID) bool { return s.graph.GetRoad(edge).Features.HasAny(roadgraph.Highway) })
	return []goal{{feature, maxLoopCount, isOnHighway, func(*routing.Tree) []passage { return passages }}}
}

func (s *search) isWorthPractising(feature roadgraph.FeatureSet, p passage) bool {
	road := s.graph.GetRoad(p.edges[1])
	if feature == roadgraph.Bridge {
		return road.Class != roadgraph.ClassService && !road.Features.HasAny(roadgraph.Highway)
	}
	return road.Class != roadgraph.ClassService && s.graph.GetRoad(p.edges[0]).Class != roadgraph.ClassService
}

func (s *search) listOriginEdges() []roadgraph.EdgeID {
	var edges []roadgraph.EdgeID
	for _, position := range s.origin {
		edges = append(edges, position.Edge)
	}
	return edges
}
