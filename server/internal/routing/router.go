// Package routing finds routes in a road graph: edge-based A* with a cost function per request and
// precomputed costs as its heuristic, and the plateau method for alternatives.
package routing

import (
	"runtime"
	"sync"

	"golang.org/x/sync/semaphore"

	"layby/internal/hierarchy"
	"layby/internal/roadgraph"
)

const searchesPerCPU = 2

// Router searches one road graph. It is safe for concurrent use.
type Router struct {
	graph *roadgraph.Graph
	// arcs is indexed by Direction.
	arcs [2]adjacency
	// hierarchyIndexes is indexed like graph.Hierarchies.
	hierarchyIndexes []*hierarchy.Index
	segmentIndex     *roadgraph.SegmentIndex
	carParks         *carParkIndex
	// viaSuitabilities is indexed by SegmentID.
	viaSuitabilities []viaSuitability
	// These are reused, because each value holds an entry per edge of the graph.
	searchPool, queryPool, backwardTreePool sync.Pool
	// searchSlots bounds the concurrent calls of SearchRoutes, and so the memory that they take from the pools.
	searchSlots *semaphore.Weighted
}

// NewRouter builds the indexes of graph, which must have its Hierarchies.
func NewRouter(graph *roadgraph.Graph) *Router {
	segmentIndex := roadgraph.NewSegmentIndex(graph)
	router := &Router{
		graph:            graph,
		arcs:             [2]adjacency{Forward: newAdjacency(graph, Forward), Backward: newAdjacency(graph, Backward)},
		searchSlots:      semaphore.NewWeighted(int64(searchesPerCPU * runtime.GOMAXPROCS(0))),
		segmentIndex:     segmentIndex,
		carParks:         newCarParkIndex(graph, segmentIndex),
		viaSuitabilities: rateViaSegments(graph, segmentIndex),
	}
	for _, current := range graph.Hierarchies {
		router.hierarchyIndexes = append(router.hierarchyIndexes, hierarchy.NewIndex(current.Hierarchy))
	}
	router.backwardTreePool.New = func() any { return newBackwardTree(len(graph.Edges)) }
	router.searchPool.New = func() any { return newSearch(len(graph.Edges)) }
	router.queryPool.New = func() any { return hierarchy.NewQuery(len(graph.Edges)) }
	return router
}

// Graph returns the graph that the router searches.
func (router *Router) Graph() *roadgraph.Graph {
	return router.graph
}
