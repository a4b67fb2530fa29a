package routing

import (
	"layby/internal/hierarchy"
	"layby/internal/roadgraph"
)

// heuristic gives a lower bound on the cost that remains between the start of an edge and a search's
// target. The zero value estimates 0, which makes the search Dijkstra's algorithm.
type heuristic struct {
	// Each query gives the exact cost under a cost function that never exceeds the search's own.
	queries []*hierarchy.Query
	// oppositeLabels, if set, are the labels of a search from the target, and are the estimate.
	oppositeLabels []label
}

func (h *heuristic) estimateCost(edge roadgraph.EdgeID) Cost {
	if h.oppositeLabels != nil {
		return h.oppositeLabels[edge].cost
	}
	var estimate int64
	for _, query := range h.queries {
		estimate = max(estimate, query.GetCost(int32(edge)))
	}
	return Cost(estimate)
}

// setTarget directs a Forward search at target.
func (s *search) setTarget(target Waypoint) {
	arrivals := make([]hierarchy.Arrival, len(target))
	for index, end := range target {
		arrivals[index] = hierarchy.Arrival{Vertex: int32(end.Edge), Cost: int64(s.model.getCost(end.Edge, end.Fraction, roadgraph.Turn{}))}
	}
	var next heuristic
	for _, selected := range selectHierarchies(s.planner.graph, s.model.preferences) {
		next.queries = append(next.queries, s.planner.acquireQuery(selected.Hierarchy, arrivals))
	}
	s.setHeuristic(next)
}

// setHeuristic redirects the search and keeps the labels that it has found.
func (s *search) setHeuristic(next heuristic) {
	s.planner.releaseQueries(s.heuristic.queries)
	s.heuristic = next
	entries := s.queue
	s.queue = s.queue[:0]
	for _, entry := range entries {
		s.enqueueEdge(roadgraph.EdgeID(entry.Vertex))
	}
}

// selectHierarchies returns those of the features that preferences fully exclude, or else the one that avoids nothing.
func selectHierarchies(graph *roadgraph.Graph, preferences Preferences) []roadgraph.CostHierarchy {
	fullyExcluded := preferences.getExcluded()
	if preferences.MinAvoidedLengthM > 0 {
		fullyExcluded &^= structures
	}
	var selected []roadgraph.CostHierarchy
	for _, candidate := range graph.Hierarchies {
		if candidate.Avoided.HasAny(fullyExcluded) {
			selected = append(selected, candidate)
		}
	}
	if selected == nil {
		return graph.Hierarchies[:1]
	}
	return selected
}
