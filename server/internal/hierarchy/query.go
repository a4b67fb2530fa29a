package hierarchy

import "slices"

// Query computes costs to one target on demand and remembers them, so that the cost of a vertex
// next to a known one takes only a few reads. It is not safe for concurrent use.
type Query struct {
	hierarchy *Hierarchy
	arrivals  []Arrival
	// These are indexed by rank. A cost is that of the cheapest descending path until the state is final.
	costs  []int64
	states []rankState
	// visitedRanks lists the ranks whose state is not unvisited.
	visitedRanks []int32
}

type rankState uint8

const (
	unvisited rankState = iota
	aboveTarget
	final
)

// Arrival is a vertex from which the target is reached at a further Cost.
type Arrival struct {
	Vertex int32
	Cost   int64
}

// NewQuery returns a query for hierarchies of vertexCount vertices. Call SetTarget before GetCost.
func NewQuery(vertexCount int) *Query {
	return &Query{costs: slices.Repeat([]int64{Unreachable}, vertexCount), states: make([]rankState, vertexCount)}
}

// SetTarget forgets the previous target and finds every descending path to the new one.
func (query *Query) SetTarget(hierarchy *Hierarchy, arrivals []Arrival) {
	for _, rank := range query.visitedRanks {
		query.costs[rank], query.states[rank] = Unreachable, unvisited
	}
	query.hierarchy, query.arrivals, query.visitedRanks = hierarchy, arrivals, query.visitedRanks[:0]

	for _, arrival := range arrivals {
		rank := hierarchy.Ranks[arrival.Vertex]
		query.costs[rank] = min(query.costs[rank], arrival.Cost)
		if query.states[rank] == unvisited {
			query.visitRanksAbove(rank)
		}
	}
	// In reverse postorder, each rank comes before all the ranks that descend to it.
	for _, rank := range slices.Backward(query.visitedRanks) {
		higherRanks, linkCosts := hierarchy.Down.getLinks(rank)
		costs, cost := query.costs, query.costs[rank]
		for index, higherRank := range higherRanks {
			costs[higherRank] = min(costs[higherRank], linkCosts[index]+cost)
		}
	}
}

// HasTarget reports whether the last call of SetTarget had these arguments.
func (query *Query) HasTarget(hierarchy *Hierarchy, arrivals []Arrival) bool {
	return query.hierarchy == hierarchy && slices.Equal(query.arrivals, arrivals)
}

func (query *Query) visitRanksAbove(rank int32) {
	query.states[rank] = aboveTarget
	higherRanks, _ := query.hierarchy.Down.getLinks(rank)
	for _, higherRank := range higherRanks {
		if query.states[higherRank] == unvisited {
			query.visitRanksAbove(higherRank)
		}
	}
	query.visitedRanks = append(query.visitedRanks, rank)
}

// GetCost returns the cost of the cheapest path from vertex to the target, or Unreachable.
func (query *Query) GetCost(vertex int32) int64 {
	rank := query.hierarchy.Ranks[vertex]
	if query.states[rank] != final {
		query.finalizeCost(rank)
	}
	return query.costs[rank]
}

// finalizeCost takes the cheaper of descending from rank and of climbing one link first.
func (query *Query) finalizeCost(rank int32) {
	costs, states := query.costs, query.states
	if states[rank] == unvisited {
		query.visitedRanks = append(query.visitedRanks, rank)
	}
	cost := costs[rank]
	higherRanks, linkCosts := query.hierarchy.Up.getLinks(rank)
	for index, higherRank := range higherRanks {
		if states[higherRank] != final {
			query.finalizeCost(higherRank)
		}
		cost = min(cost, linkCosts[index]+costs[higherRank])
	}
	costs[rank], states[rank] = cost, final
}
