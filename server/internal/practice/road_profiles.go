package practice

import (
	"slices"

	"layby/internal/roadgraph"
)

const (
	unlitRatio       = 1.5
	quietReachFactor = 1.2
)

var (
	ordinaryRoadRatios = [roadgraph.ClassFerry + 1]float64{roadgraph.ClassTrunk: 1, roadgraph.ClassService: 2}
	quietRoadRatios    = [roadgraph.ClassFerry + 1]float64{
		roadgraph.ClassTrunk: 5, roadgraph.ClassPrimary: 3, roadgraph.ClassSecondary: 1.8, roadgraph.ClassTertiary: 0.2, roadgraph.ClassService: 2,
	}
)

// roadProfile says which roads a loop prefers.
type roadProfile struct {
	// getRatio returns the multiple of a road's duration that is added to it as a penalty.
	getRatio func(*roadgraph.Road) float64
	// reachFactor makes up for the usual penalty, which counts towards a tree's reach.
	reachFactor float64
	// penalties is indexed by EdgeID.
	penalties []roadgraph.Duration
}

func newRoadProfile(graph *roadgraph.Graph, uTurnPenalties []roadgraph.Duration, getRatio func(*roadgraph.Road) float64, reachFactor float64) *roadProfile {
	penalties := slices.Clone(uTurnPenalties)
	for edge := range roadgraph.EdgeID(len(graph.Edges)) {
		penalties[edge] += roadgraph.Duration(getRatio(graph.GetRoad(edge)) * float64(graph.Edges[edge].Duration))
	}
	return &roadProfile{getRatio, reachFactor, penalties}
}

func (f *Finder) getRoadProfile(request Request) *roadProfile {
	switch {
	case request.Target != nil || request.Situation == SituationParking || len(featuresBySituation[request.Situation]) > 0:
		return f.ordinaryRoads
	case request.Situation == SituationNight:
		return f.litRoads
	default:
		return f.quietRoads
	}
}

func getOrdinaryRoadRatio(road *roadgraph.Road) float64 {
	return ordinaryRoadRatios[road.Class]
}

func getQuietRoadRatio(road *roadgraph.Road) float64 {
	return quietRoadRatios[road.Class]
}

func getLitRoadRatio(road *roadgraph.Road) float64 {
	if road.IsLit {
		return getQuietRoadRatio(road)
	}
	return getQuietRoadRatio(road) + unlitRatio
}
