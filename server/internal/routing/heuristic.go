package routing

import (
	"layby/internal/hierarchy"
	"layby/internal/roadgraph"
)

// heuristic gives a lower bound on the cost that remains between the start of an edge and a search's
// target. Each query gives the exact cost under a cost function that never exceeds the search's own.
// Without queries the estimate is 0, which makes the search Dijkstra's algorithm.
type heuristic []*hierarchy.Query

func (queries heuristic) estimateCost(edge roadgraph.EdgeID) Cost {
	var estimate int64
	for _, query := range queries {
		estimate = max(estimate, query.GetCost(int32(edge)))
	}
	return Cost(estimate)
}

// setTarget directs a Forward search at target and keeps the labels that it has found.
func (s *search) setTarget(target Waypoint) {
	arrivals := make([]hierarchy.Arrival, len(target))
	for index, end := range target {
		arrivals[index] = hierarchy.Arrival{Vertex: int32(end.Edge), Cost: int64(s.getArrivalCost(end))}
	}
	s.planner.releaseQueries(s.heuristic)
	s.heuristic = nil
	for _, selected := range s.planner.selectHierarchies(s.model.preferences) {
		s.heuristic = append(s.heuristic, s.planner.acquireQuery(selected, arrivals))
	}

	s.queue.reset()
	for _, edge := range s.reachedEdges {
		if !s.labels[edge].isSettled {
			s.enqueueEdge(edge)
		}
	}
}
