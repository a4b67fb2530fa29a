package hierarchy_test

import (
	"context"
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

// The graphs have parallel arcs, self-loops, arcs of cost 0 and unreachable vertices.
func TestCostsMatchBellmanFordOnRandomGraphs(t *testing.T) {
	for seed := range uint64(60) {
		random := rand.New(rand.NewPCG(seed, 0))
		vertexCount := 1 + random.IntN(150)
		pickVertex := func() int32 { return random.Int32N(int32(vertexCount)) }
		arcs := make([]hierarchy.Arc, random.IntN(4*vertexCount))
		for index := range arcs {
			arcs[index] = hierarchy.Arc{From: pickVertex(), To: pickVertex(), Cost: random.Int64N(20)}
		}
		built, query := buildHierarchy(t, vertexCount, arcs), hierarchy.NewQuery(vertexCount)

		for range 5 {
			arrivals := []hierarchy.Arrival{{Vertex: pickVertex(), Cost: random.Int64N(9)}, {Vertex: pickVertex(), Cost: random.Int64N(9)}}
			query.SetTarget(built, arrivals)
			costs := make([]int64, vertexCount)
			for _, vertex := range random.Perm(vertexCount) {
				costs[vertex] = query.GetCost(int32(vertex))
			}
			require.Equal(t, runBellmanFord(vertexCount, arcs, arrivals), costs, "seed %d", seed)
		}
	}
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
