package hierarchy_test

import (
	"context"
	"iter"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/hierarchy"
)

func buildHierarchy(t *testing.T, vertexCount int, arcs []hierarchy.Arc) *hierarchy.Hierarchy {
	built, err := hierarchy.Build(t.Context(), vertexCount, slices.Values(arcs), func(float64) {})
	require.NoError(t, err)
	require.NoError(t, built.Validate(vertexCount))
	return built
}

func runBellmanFord(vertexCount int, arcs []hierarchy.Arc, arrivals []hierarchy.Arrival) []int64 {
	costs := slices.Repeat([]int64{hierarchy.Unreachable}, vertexCount)
	for _, arrival := range arrivals {
		costs[arrival.Vertex] = min(costs[arrival.Vertex], arrival.Cost)
	}
	for range vertexCount {
		for _, arc := range arcs {
			costs[arc.From] = min(costs[arc.From], arc.Cost+costs[arc.To])
		}
	}
	return costs
}

// randomQuery is a query on a seeded graph with parallel arcs, self-loops, arcs of cost 0 and unreachable vertices.
type randomQuery struct {
	*hierarchy.Query
	seed     uint64
	arcs     []hierarchy.Arc
	arrivals []hierarchy.Arrival
	// vertices lists every vertex, in random order.
	vertices []int
}

func listRandomQueries(t *testing.T) iter.Seq[randomQuery] {
	return func(yield func(randomQuery) bool) {
		for seed := range uint64(60) {
			random := rand.New(rand.NewPCG(seed, 0))
			vertexCount := 1 + random.IntN(150)
			pickVertex := func() int32 { return random.Int32N(int32(vertexCount)) }
			arcs := make([]hierarchy.Arc, random.IntN(4*vertexCount))
			for index := range arcs {
				arcs[index] = hierarchy.Arc{From: pickVertex(), To: pickVertex(), Cost: random.Int64N(20)}
			}
			index, query := hierarchy.NewIndex(buildHierarchy(t, vertexCount, arcs)), hierarchy.NewQuery(vertexCount)
			for range 5 {
				arrivals := []hierarchy.Arrival{{Vertex: pickVertex(), Cost: random.Int64N(9)}, {Vertex: pickVertex(), Cost: random.Int64N(9)}}
				query.SetTarget(index, arrivals)
				if !yield(randomQuery{query, seed, arcs, arrivals, random.Perm(vertexCount)}) {
					return
				}
			}
		}
	}
}

// getPathCost returns the cost of path along the graph's arcs, with its arrival, or Unreachable if it is no such path.
func (query randomQuery) getPathCost(path []int32) int64 {
	cost := int64(hierarchy.Unreachable)
	for _, arrival := range query.arrivals {
		if arrival.Vertex == path[len(path)-1] {
			cost = min(cost, arrival.Cost)
		}
	}
	for index, to := range path[1:] {
		arcCost := int64(hierarchy.Unreachable)
		for _, arc := range query.arcs {
			if arc.From == path[index] && arc.To == to {
				arcCost = min(arcCost, arc.Cost)
			}
		}
		cost = min(cost+arcCost, hierarchy.Unreachable)
	}
	return cost
}

func TestCostsMatchBellmanFordOnRandomGraphs(t *testing.T) {
	for query := range listRandomQueries(t) {
		costs := make([]int64, len(query.vertices))
		for _, vertex := range query.vertices {
			costs[vertex] = query.GetCost(int32(vertex))
		}
		require.Equal(t, runBellmanFord(len(costs), query.arcs, query.arrivals), costs, "seed %d", query.seed)
	}
}

func TestPathsFollowArcsAtTheirCostOnRandomGraphs(t *testing.T) {
	pathCount := 0
	for query := range listRandomQueries(t) {
		for _, vertex := range query.vertices {
			if cost := query.GetCost(int32(vertex)); cost < hierarchy.Unreachable {
				path := hierarchy.AppendPath([]int32{int32(vertex)}, query.Query, int32(vertex))
				require.Equal(t, cost, query.getPathCost(path), "seed %d, path %v", query.seed, path)
				pathCount++
			}
		}
	}
	require.Greater(t, pathCount, 5000)
}

func TestBuildStopsWhenCanceled(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := hierarchy.Build(ctx, 2, slices.Values([]hierarchy.Arc{{From: 0, To: 1}}), func(float64) {})

	assert.ErrorIs(t, err, context.Canceled)
}

func TestValidateRejectsALinkThatDoesNotClimb(t *testing.T) {
	built := buildHierarchy(t, 2, []hierarchy.Arc{{From: 0, To: 1}, {From: 1, To: 0}})

	built.Up.HigherRanks[0] = 0

	assert.Error(t, built.Validate(2))
}
