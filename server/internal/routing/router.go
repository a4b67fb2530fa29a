// Package routing finds routes in a road graph: edge-based A* with landmarks and a cost function
// per request, and the plateau method for alternatives.
package routing

import (
	"sync"

	"layby/internal/roadgraph"
)

// Router searches one road graph. It is safe for concurrent use.
type Router struct {
	graph *roadgraph.Graph
	// arcs is indexed by Direction.
	arcs         [2]adjacency
	segmentIndex *roadgraph.SegmentIndex
	carParks     *carParkIndex
	// viaSuitabilities is indexed by SegmentID.
	viaSuitabilities []viaSuitability
	// landmarkTables starts with the table that forbids nothing.
	landmarkTables []*landmarkTable
	// searchPool reuses searches, because each holds one label per edge of the graph.
	searchPool sync.Pool
}

// NewRouter builds the indexes and landmarks of graph, on every available CPU.
func NewRouter(graph *roadgraph.Graph) *Router {
	router := &Router{
		graph:        graph,
		arcs:         [2]adjacency{Forward: newAdjacency(graph, Forward), Backward: newAdjacency(graph, Backward)},
		segmentIndex: roadgraph.NewSegmentIndex(graph),
	}
	router.searchPool.New = func() any { return newSearch(router) }

	var group sync.WaitGroup
	group.Go(func() { router.carParks = newCarParkIndex(graph, router.segmentIndex) })
	group.Go(func() { router.viaSuitabilities = rateViaSegments(graph, router.segmentIndex) })
	router.landmarkTables = router.buildLandmarkTables()
	group.Wait()
	return router
}

// Graph returns the graph that the router searches.
func (router *Router) Graph() *roadgraph.Graph {
	return router.graph
}
