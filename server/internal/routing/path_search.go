package routing

import (
	"slices"

	"layby/internal/hierarchy"
	"layby/internal/roadgraph"
)

// findPathTo continues a Forward search until it knows the cheapest path from its sources to a
// position of target. It finds none when that path would cost more than limit.
func (s *search) findPathTo(target Waypoint, limit Cost) (path Path, cost Cost, isFound bool) {
	path, cost = s.findPathWithinEdge(target)
	if edges, turningCost := s.findEdgesTo(target, min(cost, limit+1)); edges != nil {
		path, cost = s.newPath(edges, target), turningCost
	}
	return path, cost, cost <= limit && cost < infiniteCost
}

// findPathWithinEdge returns the cheapest path that makes no turn, or infiniteCost if there is none.
func (s *search) findPathWithinEdge(target Waypoint) (path Path, cost Cost) {
	cost = infiniteCost
	for _, from := range s.sources {
		for _, to := range target {
			if from.Edge != to.Edge || from.Fraction > to.Fraction {
				continue
			}
			if directCost := from.cost + s.model.getCost(from.Edge, to.Fraction-from.Fraction, roadgraph.Turn{}); directCost < cost {
				path, cost = Path{[]roadgraph.EdgeID{from.Edge}, from.Fraction, to.Fraction}, directCost
			}
		}
	}
	return path, cost
}

// findEdgesTo returns the cheapest path to target that makes a turn, or nil unless it costs less than costBound.
func (s *search) findEdgesTo(target Waypoint, costBound Cost) (edges []roadgraph.EdgeID, cost Cost) {
	s.setTarget(target)
	var arrival *Position
	updateArrival := func(end *Position) {
		if arrivalCost := s.labels[end.Edge].cost + s.getArrivalCost(*end); arrivalCost < costBound {
			costBound, arrival = arrivalCost, end
		}
	}
	// A search that was resumed may have settled the target already.
	for index := range target {
		updateArrival(&target[index])
	}

	if lowerBound := s.queue.getLowestKey(); lowerBound < costBound {
		if edges := s.followHeuristic(s.queue.peek(), target); edges != nil {
			return edges, lowerBound
		}
	}
	for edge, isFound := s.settleNext(costBound - 1); isFound; edge, isFound = s.settleNext(costBound - 1) {
		s.relaxArcs(edge)
		if index := target.getIndex(edge); index >= 0 {
			updateArrival(&target[index])
		}
	}
	if arrival == nil {
		return nil, infiniteCost
	}
	return s.traceEdges(arrival.Edge), costBound
}

// followHeuristic extends the path to edge by a hierarchy's path to target, if that costs exactly what
// the heuristic estimates. From the head of the queue no path can then cost less, which spares the
// search. It returns nil where the hierarchies' paths meet something that only this search avoids.
func (s *search) followHeuristic(edge roadgraph.EdgeID, target Waypoint) []roadgraph.EdgeID {
	estimate := s.heuristic.estimateCost(edge)
	for _, query := range s.heuristic {
		if Cost(query.GetCost(int32(edge))) != estimate {
			continue
		}
		head := s.traceEdges(edge)
		edges := hierarchy.AppendPath(head, query, edge)
		end := target[target.getIndex(edges[len(edges)-1])]
		if s.sumArcCosts(edges[len(head)-1:])+s.getArrivalCost(end) == estimate {
			return edges
		}
	}
	return nil
}

// sumArcCosts returns the cost from the start of the first of edges to the start of the last, or infiniteCost.
func (s *search) sumArcCosts(edges []roadgraph.EdgeID) Cost {
	var cost Cost
	for index, edge := range edges[:len(edges)-1] {
		arcs := s.planner.arcs[Forward].getArcs(edge)
		next := arcs[slices.IndexFunc(arcs, func(candidate arc) bool { return candidate.neighbor == edges[index+1] })]
		if cost += s.model.getArcCost(edge, next); cost >= infiniteCost || s.isClosed(next) {
			return infiniteCost
		}
	}
	return cost
}

// traceEdges returns the edges between a source and edge, both included, in driving order.
func (s *search) traceEdges(edge roadgraph.EdgeID) []roadgraph.EdgeID {
	edges := append(make([]roadgraph.EdgeID, 0, typicalPathEdgeCount), edge)
	for !s.labels[edge].isRoot {
		edge = s.labels[edge].parent
		edges = append(edges, edge)
	}
	if s.direction == Forward {
		edges = append(edges, s.labels[edge].parent)
		slices.Reverse(edges)
	}
	return edges
}

// newPath returns the path along edges, which lead from a source of a Forward search to target.
func (s *search) newPath(edges []roadgraph.EdgeID, target Waypoint) Path {
	return Path{edges, s.sources[s.getSourceIndex(edges[0])].Fraction, target[target.getIndex(edges[len(edges)-1])].Fraction}
}

func (s *search) getSourceIndex(edge roadgraph.EdgeID) int {
	return slices.IndexFunc(s.sources, func(from source) bool { return from.Edge == edge })
}
