package osmimport

import (
	"slices"

	"layby/internal/roadgraph"
)

// A component is routable when it has this many edges, or this share of the largest component's.
const (
	minComponentEdgeCount = 500
	minComponentShare     = 0.25
)

// assignComponents sets Edge.Component.
func (b *builder) assignComponents() {
	components, sizes := findStrongComponents(b.graph, func(_, _ roadgraph.EdgeID) bool { return true })
	// A component of one edge holds no cycle, so a car could not leave it and return.
	minSize := max(2, min(minComponentEdgeCount, minComponentShare*float64(slices.Max(sizes))))
	for edge, component := range components {
		if float64(sizes[component]) >= minSize {
			b.graph.Edges[edge].Component = component
		}
	}
}

// findStrongComponents runs Tarjan's algorithm over the turns that isUsable accepts. It returns each
// edge's component, numbered from 1, and the edge count of each component. The depth-first search
// keeps its own stack, because its depth can reach the number of edges.
func findStrongComponents(graph *roadgraph.Graph, isUsable func(from, to roadgraph.EdgeID) bool) (components, sizes []int32) {
	type frame struct {
		edge      roadgraph.EdgeID
		turnIndex int
	}
	components, sizes = make([]int32, len(graph.Edges)), []int32{0}
	visitOrders, lowLinks := make([]int32, len(graph.Edges)), make([]int32, len(graph.Edges))
	var frames []frame
	var unassigned []roadgraph.EdgeID
	var visitCount int32

	enterEdge := func(edge roadgraph.EdgeID) {
		visitCount++
		visitOrders[edge], lowLinks[edge] = visitCount, visitCount
		frames, unassigned = append(frames, frame{edge: edge}), append(unassigned, edge)
	}
	assignComponent := func(root roadgraph.EdgeID) {
		component := int32(len(sizes))
		sizes = append(sizes, 0)
		for components[root] == 0 {
			components[unassigned[len(unassigned)-1]] = component
			unassigned = unassigned[:len(unassigned)-1]
			sizes[component]++
		}
	}

	for root := range roadgraph.EdgeID(len(graph.Edges)) {
		if visitOrders[root] == 0 {
			enterEdge(root)
		}
		for len(frames) > 0 {
			top := &frames[len(frames)-1]
			edge, turns := top.edge, graph.GetTurns(top.edge)
			if top.turnIndex == len(turns) {
				frames = frames[:len(frames)-1]
				if lowLinks[edge] == visitOrders[edge] {
					assignComponent(edge)
				}
				continue
			}
			next := turns[top.turnIndex].To
			if isUsable(edge, next) && components[next] == 0 {
				if visitOrders[next] == 0 {
					// The same turn is examined again after the search returns from next.
					enterEdge(next)
					continue
				}
				lowLinks[edge] = min(lowLinks[edge], lowLinks[next])
			}
			top.turnIndex++
		}
	}
	return components, sizes
}
