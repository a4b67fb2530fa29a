package routing

import (
	"slices"

	"layby/internal/roadgraph"
)

const typicalPathEdgeCount = 128

// Path is a drive along Edges, each joined to the next by a turn. It starts at StartFraction of the
// first edge and ends at EndFraction of the last.
type Path struct {
	Edges                      []roadgraph.EdgeID
	StartFraction, EndFraction float64
}

func (path Path) getStart() Position {
	return Position{path.Edges[0], path.StartFraction}
}

func (path Path) getEnd() Position {
	return Position{path.Edges[len(path.Edges)-1], path.EndFraction}
}

// getFractions returns the part of Edges[index] that the path drives.
func (path Path) getFractions(index int) (start, end float64) {
	start, end = 0, 1
	if index == 0 {
		start = path.StartFraction
	}
	if index == len(path.Edges)-1 {
		end = path.EndFraction
	}
	return start, end
}

// findPathTo continues a Forward search until it knows the cheapest path from its sources to a
// position of target. It finds none when that path would cost more than limit.
func (s *search) findPathTo(target Waypoint, limit Cost) (path Path, cost Cost, isFound bool) {
	s.setTarget(target)
	path, cost = s.findPathWithinEdge(target)
	arrivalIndex := -1
	updateArrival := func(index int) {
		end := target[index]
		if arrivalCost := s.labels[end.Edge].cost + s.model.getCost(end.Edge, end.Fraction, roadgraph.Turn{}); arrivalCost < cost {
			cost, arrivalIndex = arrivalCost, index
		}
	}

	// A search that was resumed may have settled the target already.
	for index := range target {
		updateArrival(index)
	}
	for {
		edge, isSettled := s.settleNext(min(limit, cost-1))
		if !isSettled {
			break
		}
		s.relaxArcs(edge)
		for index := range target {
			if target[index].Edge == edge {
				updateArrival(index)
			}
		}
	}

	if cost > limit || cost >= infiniteCost {
		return Path{}, infiniteCost, false
	}
	if arrivalIndex >= 0 {
		end := target[arrivalIndex]
		edges := s.traceEdges(end.Edge)
		path = Path{Edges: edges, StartFraction: s.getSourceFraction(edges[0]), EndFraction: end.Fraction}
	}
	return path, cost, true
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

func (s *search) getSourceFraction(edge roadgraph.EdgeID) float64 {
	return s.sources[s.getSourceIndex(edge)].Fraction
}

func (s *search) getSourceIndex(edge roadgraph.EdgeID) int {
	return slices.IndexFunc(s.sources, func(from source) bool { return from.Edge == edge })
}
