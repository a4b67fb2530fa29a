package practice

import (
	"layby/internal/roadgraph"
)

// deadEndPenalty keeps a loop out of dead ends, which are where the graph permits a U-turn.
const deadEndPenalty = 180 * roadgraph.Second

// roadProfile gives the share of an edge's duration that is added to it as a penalty.
type roadProfile struct {
	classRatios [roadgraph.ClassFerry + 1]float64
	unlitRatio  float64
	// reachFactor makes up for the penalties, which count towards a tree's reach.
	reachFactor float64
}

var (
	ordinaryRoads = roadProfile{
		classRatios: [...]float64{roadgraph.ClassTrunk: 1, roadgraph.ClassService: 2, roadgraph.ClassFerry: 0},
		reachFactor: 1,
	}
	quietRoads = roadProfile{
		classRatios: [...]float64{
			roadgraph.ClassTrunk: 5, roadgraph.ClassPrimary: 3, roadgraph.ClassSecondary: 1.8, roadgraph.ClassTertiary: 0.2,
			roadgraph.ClassService: 2, roadgraph.ClassFerry: 0,
		},
		reachFactor: 1.2,
	}
	litRoads = roadProfile{classRatios: quietRoads.classRatios, unlitRatio: 1.5, reachFactor: 2.7}
)

func (profile *roadProfile) getRatio(road *roadgraph.Road) float64 {
	if road.IsLit {
		return profile.classRatios[road.Class]
	}
	return profile.classRatios[road.Class] + profile.unlitRatio
}

func (profile *roadProfile) getPenalty(graph *roadgraph.Graph, edge roadgraph.EdgeID) roadgraph.Duration {
	penalty := roadgraph.Duration(profile.getRatio(graph.GetRoad(edge)) * float64(graph.Edges[edge].Duration))
	for _, turn := range graph.GetTurns(edge) {
		if isUTurn(graph, edge, turn.To) {
			return penalty + deadEndPenalty
		}
	}
	return penalty
}

func isUTurn(graph *roadgraph.Graph, from, to roadgraph.EdgeID) bool {
	return graph.Edges[from].Segment == graph.Edges[to].Segment && graph.Edges[from].IsReversed != graph.Edges[to].IsReversed
}
