package routing

import (
	"math"
	"slices"

	"layby/internal/roadgraph"
)

const edgesPerContextCheck = 1024

// label is the best known path between a search's sources and the start of one edge.
type label struct {
	cost Cost
	// parent is the adjacent edge on the way to the sources. When isRoot, it is the source's own edge.
	parent    roadgraph.EdgeID
	isRoot    bool
	isSettled bool
}

// source is a position where a search starts, with the cost already spent to get there.
type source struct {
	Position
	cost Cost
}

// search is a resumable A* search over edges.
type search struct {
	planner   *planner
	direction Direction
	model     costModel
	sources   []source
	openZones openZones
	// maxDuration discards slower paths, even where they have less exposure.
	maxDuration roadgraph.Duration
	heuristic   heuristic
	queue       edgeQueue
	// labels is indexed by EdgeID. reachedEdges lists those whose cost is not infiniteCost.
	labels       []label
	reachedEdges []roadgraph.EdgeID
	settledCount int
}

func newSearch(edgeCount int) *search {
	return &search{labels: slices.Repeat([]label{{cost: infiniteCost}}, edgeCount)}
}

// startSearch returns a search with no heuristic and nothing settled. The caller must release it.
func (p *planner) startSearch(direction Direction, sources []source, zones openZones, preferences Preferences) *search {
	s := p.searchPool.Get().(*search)
	s.planner, s.direction, s.sources, s.openZones = p, direction, sources, zones
	s.model, s.maxDuration = newCostModel(p.graph, preferences), math.MaxInt32
	for _, from := range sources {
		s.addSource(from)
	}
	return s
}

func (s *search) addSource(from source) {
	if s.direction == Backward {
		cost := from.cost + s.getArrivalCost(from.Position)
		s.improveLabel(from.Edge, label{cost: cost, parent: from.Edge, isRoot: true})
		return
	}
	// The source's own edge gets no label, so that a path can return to it from behind.
	graph := s.planner.graph
	for _, turn := range graph.GetTurns(from.Edge) {
		if !graph.Edges[turn.To].IsAccessOnly || s.openZones.hasEdge(graph, turn.To) {
			cost := from.cost + s.model.getCost(from.Edge, 1-from.Fraction, turn)
			s.improveLabel(turn.To, label{cost: cost, parent: from.Edge, isRoot: true})
		}
	}
}

// getArrivalCost returns the cost from the start of the edge of position to position.
func (s *search) getArrivalCost(position Position) Cost {
	return s.model.getCost(position.Edge, position.Fraction, roadgraph.Turn{})
}

func (s *search) release() {
	p := s.planner
	p.releaseQueries(s.heuristic)
	for _, edge := range s.reachedEdges {
		s.labels[edge] = label{cost: infiniteCost}
	}
	s.queue.reset()
	*s = search{labels: s.labels, reachedEdges: s.reachedEdges[:0], queue: s.queue}
	p.searchPool.Put(s)
}

// settleUpTo makes exact the label of every edge on a path to the target that costs at most limit.
func (s *search) settleUpTo(limit Cost) {
	for edge, isFound := s.settleNext(limit); isFound; edge, isFound = s.settleNext(limit) {
		s.relaxArcs(edge)
	}
}

// settleNext takes the most promising edge off the queue, unless its key exceeds limit or the context is done.
func (s *search) settleNext(limit Cost) (edge roadgraph.EdgeID, isFound bool) {
	if s.settledCount%edgesPerContextCheck == 0 && s.planner.ctx.Err() != nil {
		return 0, false
	}
	for s.queue.getLowestKey() <= limit {
		if edge := s.queue.pop(); !s.labels[edge].isSettled {
			s.labels[edge].isSettled = true
			s.settledCount++
			return edge, true
		}
	}
	return 0, false
}

func (s *search) relaxArcs(edge roadgraph.EdgeID) {
	edgeCost := s.labels[edge].cost
	for _, next := range s.planner.arcs[s.direction].getArcs(edge) {
		if s.isClosed(next) || edgeCost+Cost(next.duration) >= s.labels[next.neighbor].cost {
			continue
		}
		drivenEdge := edge
		if s.direction == Backward {
			drivenEdge = next.neighbor
		}
		s.improveLabel(next.neighbor, label{cost: edgeCost + s.model.getArcCost(drivenEdge, next), parent: edge})
	}
}

func (s *search) isClosed(next arc) bool {
	return next.isNeighborAccessOnly && !s.openZones.hasEdge(s.planner.graph, next.neighbor)
}

// improveLabel stores candidate and queues edge, if candidate costs less than the edge's label.
func (s *search) improveLabel(edge roadgraph.EdgeID, candidate label) {
	current := &s.labels[edge]
	if candidate.cost >= current.cost || candidate.cost.Duration() > s.maxDuration {
		return
	}
	if current.cost == infiniteCost {
		s.reachedEdges = append(s.reachedEdges, edge)
	}
	*current = candidate
	s.enqueueEdge(edge)
}

func (s *search) enqueueEdge(edge roadgraph.EdgeID) {
	s.queue.push(s.labels[edge].cost+s.heuristic.estimateCost(edge), edge)
}
