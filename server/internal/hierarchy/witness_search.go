package hierarchy

import (
	"slices"

	"layby/internal/minheap"
)

// A witness search that gives up early causes a redundant shortcut, and never a wrong cost.
const maxWitnessVertexCount = 100

// witnessSearch is Dijkstra's algorithm on the remaining graph. It looks for witnesses: paths that
// make a shortcut unnecessary.
type witnessSearch struct {
	vertices []vertex
	// costs is indexed by vertex. reachedIDs lists those whose cost is not Unreachable.
	costs      []int64
	reachedIDs []int32
	queue      minheap.Heap
}

func newWitnessSearch(vertices []vertex) *witnessSearch {
	return &witnessSearch{vertices: vertices, costs: slices.Repeat([]int64{Unreachable}, len(vertices))}
}

// findCostsAround returns, indexed by vertex, the costs of paths that start at in.neighbor and do not
// pass skippedID. The result is valid until the next call.
func (s *witnessSearch) findCostsAround(skippedID int32, in link) []int64 {
	for _, id := range s.reachedIDs {
		s.costs[id] = Unreachable
	}
	s.reachedIDs, s.queue = s.reachedIDs[:0], s.queue[:0]
	s.setCost(in.neighbor, 0)

	// The search ends when no outgoing link of skippedID could still get a witness.
	pending := s.vertices[skippedID].outgoing
	for settledCount := 0; len(s.queue) > 0 && settledCount < maxWitnessVertexCount; {
		entry := s.queue.Pop()
		if entry.Key > s.costs[entry.Vertex] {
			continue
		}
		for len(pending) > 0 && (s.costs[pending[0].neighbor] <= in.cost+pending[0].cost || entry.Key > in.cost+pending[0].cost) {
			pending = pending[1:]
		}
		if len(pending) == 0 {
			break
		}
		settledCount++
		for _, out := range s.vertices[entry.Vertex].outgoing {
			if cost := entry.Key + out.cost; cost < s.costs[out.neighbor] && out.neighbor != skippedID {
				s.setCost(out.neighbor, cost)
			}
		}
	}
	return s.costs
}

func (s *witnessSearch) setCost(id int32, cost int64) {
	if s.costs[id] == Unreachable {
		s.reachedIDs = append(s.reachedIDs, id)
	}
	s.costs[id] = cost
	s.queue.Push(cost, id)
}
