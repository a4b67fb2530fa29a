package routing

import (
	"iter"
	"slices"

	"layby/internal/roadgraph"
)

// Direction tells whether a search follows turns or runs against them.
type Direction int

const (
	Forward Direction = iota
	Backward
)

// arc is a drive from the start of one edge, through a turn, to the start of the next. It holds
// all that the search loop needs, so that the loop does not read the graph.
type arc struct {
	// neighbor is the later edge in a Forward adjacency and the earlier edge in a Backward one.
	neighbor roadgraph.EdgeID
	duration roadgraph.Duration
	// features are those of the earlier edge's road and of the turn.
	features             roadgraph.FeatureSet
	speedKph             uint8
	isNeighborAccessOnly bool
}

// adjacency lists the arcs of every edge, in compressed sparse row form.
type adjacency struct {
	firstArcs []int32
	arcs      []arc
}

func newAdjacency(graph *roadgraph.Graph, direction Direction) adjacency {
	firstArcs := make([]int32, len(graph.Edges)+1)
	for edge := range listArcs(graph, direction) {
		firstArcs[edge+1]++
	}
	for edge := range graph.Edges {
		firstArcs[edge+1] += firstArcs[edge]
	}
	arcs, nextIndexes := make([]arc, firstArcs[len(graph.Edges)]), slices.Clone(firstArcs)
	for edge, edgeArc := range listArcs(graph, direction) {
		arcs[nextIndexes[edge]] = edgeArc
		nextIndexes[edge]++
	}
	return adjacency{firstArcs, arcs}
}

// listArcs yields one arc per turn of graph, with the edge that the arc belongs to.
func listArcs(graph *roadgraph.Graph, direction Direction) iter.Seq2[roadgraph.EdgeID, arc] {
	return func(yield func(roadgraph.EdgeID, arc) bool) {
		for from := range roadgraph.EdgeID(len(graph.Edges)) {
			for _, turn := range graph.GetTurns(from) {
				edge, neighbor := from, turn.To
				if direction == Backward {
					edge, neighbor = turn.To, from
				}
				if !yield(edge, arc{
					neighbor:             neighbor,
					duration:             graph.Edges[from].Duration + turn.Duration,
					features:             graph.GetRoad(from).Features | turn.Features,
					speedKph:             getRoadSpeedKph(graph, from),
					isNeighborAccessOnly: graph.Edges[neighbor].IsAccessOnly,
				}) {
					return
				}
			}
		}
	}
}

func (list *adjacency) getArcs(edge roadgraph.EdgeID) []arc {
	return list.arcs[list.firstArcs[edge]:list.firstArcs[edge+1]]
}
