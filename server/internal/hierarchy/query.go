package hierarchy

import (
	"slices"

	"github.com/bits-and-blooms/bitset"
)

// Query computes costs to one target on demand and remembers them, so that the cost of a vertex
// next to a known one takes only a few reads. It is not safe for concurrent use.
type Query struct {
	index    *Index
	arrivals []Arrival
	// These are indexed by rank. Until it is final, a cost is that of a descending path, if one is known.
	costs      []int64
	isFinal    []bool
	finalRanks []int32
	// descents lists, from the lowest, each rank with a known descending path to the target, and the
	// cost of that path. descentRanks is the set of those ranks.
	descents     []rankCost
	descentRanks *bitset.BitSet
}

// Arrival is a vertex from which the target is reached at a further Cost.
type Arrival struct {
	Vertex int32
	Cost   int64
}

type rankCost struct {
	rank int32
	cost int64
}

// NewQuery returns a query for hierarchies of vertexCount vertices. Call SetTarget before GetCost.
func NewQuery(vertexCount int) *Query {
	return &Query{
		costs:        slices.Repeat([]int64{Unreachable}, vertexCount),
		isFinal:      make([]bool, vertexCount),
		descentRanks: bitset.New(uint(vertexCount)),
	}
}

// SetTarget forgets the previous target and finds the descending paths to the new one.
func (query *Query) SetTarget(index *Index, arrivals []Arrival) {
	query.reset()
	query.index, query.arrivals = index, arrivals
	costs, ranks := query.costs, query.descentRanks
	for _, arrival := range arrivals {
		rank := index.Ranks[arrival.Vertex]
		costs[rank] = min(costs[rank], arrival.Cost)
		ranks.Set(uint(rank))
	}
	// Each rank adds only higher ones, so its cost is complete when the loop gets to it.
	for rank, isFound := ranks.NextSet(0); isFound; rank, isFound = ranks.NextSet(rank + 1) {
		current := rankCost{int32(rank), costs[rank]}
		query.descents = append(query.descents, current)
		if query.hasCheaperAscent(current) {
			continue
		}
		higherRanks, linkCosts := index.Down.getLinks(current.rank)
		for link, higherRank := range higherRanks {
			if costs[higherRank] == Unreachable {
				ranks.Set(uint(higherRank))
			}
			costs[higherRank] = min(costs[higherRank], linkCosts[link]+current.cost)
		}
	}
}

// hasCheaperAscent reports whether climbing first is known to beat descending from current. No cheapest
// path then descends through current, so the ranks above it need no visit on its account.
func (query *Query) hasCheaperAscent(current rankCost) bool {
	higherRanks, linkCosts := query.index.Up.getLinks(current.rank)
	for link, higherRank := range higherRanks {
		if linkCosts[link]+query.costs[higherRank] < current.cost {
			return true
		}
	}
	return false
}

func (query *Query) reset() {
	for _, rank := range query.finalRanks {
		query.costs[rank], query.isFinal[rank] = Unreachable, false
	}
	for _, descent := range query.descents {
		query.costs[descent.rank] = Unreachable
	}
	query.finalRanks, query.descents = query.finalRanks[:0], query.descents[:0]
	query.descentRanks.ClearAll()
}

// HasTarget reports whether the last call of SetTarget had these arguments.
func (query *Query) HasTarget(index *Index, arrivals []Arrival) bool {
	return query.index == index && slices.Equal(query.arrivals, arrivals)
}

// GetCost returns the cost of the cheapest path from vertex to the target, or Unreachable.
func (query *Query) GetCost(vertex int32) int64 {
	rank := query.index.Ranks[vertex]
	if !query.isFinal[rank] {
		query.finalizeCost(rank)
	}
	return query.costs[rank]
}

// finalizeCost takes the cheaper of descending from rank and of climbing one link first.
func (query *Query) finalizeCost(rank int32) {
	costs, isFinal := query.costs, query.isFinal
	cost := costs[rank]
	higherRanks, linkCosts := query.index.Up.getLinks(rank)
	for link, higherRank := range higherRanks {
		if !isFinal[higherRank] {
			query.finalizeCost(higherRank)
		}
		cost = min(cost, linkCosts[link]+costs[higherRank])
	}
	costs[rank], isFinal[rank] = cost, true
	query.finalRanks = append(query.finalRanks, rank)
}
