package osmimport

import (
	"slices"

	"layby/internal/roadgraph"
)

// assignAccessZones sets Edge.IsAccessOnly and Segment.AccessZone.
func (b *builder) assignAccessZones() {
	b.markAccessOnlyEdges()
	b.closeGatesBetweenPublicEdges()
	var zoneCount int32
	for segment := range roadgraph.SegmentID(len(b.graph.Segments)) {
		if b.needsAccessZone(segment) {
			zoneCount++
			b.fillAccessZone(segment, zoneCount)
		}
	}
}

// markAccessOnlyEdges finds the public network of each component, which is its largest part that is
// strongly connected without restricted roads and gates, and marks every edge outside it.
func (b *builder) markAccessOnlyEdges() {
	graph := b.graph
	publicParts, sizes := findStrongComponents(graph, func(from, to roadgraph.EdgeID) bool {
		return b.getWay(graph.Edges[to].Segment).access == accessPublic && !b.passesRestrictedGate(from, to)
	})
	largestPartByComponent := map[int32]int32{}
	for id, edge := range graph.Edges {
		if sizes[publicParts[id]] > sizes[largestPartByComponent[edge.Component]] {
			largestPartByComponent[edge.Component] = publicParts[id]
		}
	}
	for id, edge := range graph.Edges {
		graph.Edges[id].IsAccessOnly = edge.Component == 0 || publicParts[id] != largestPartByComponent[edge.Component]
	}
}

// closeGatesBetweenPublicEdges removes the turns through a restricted gate that no destination needs.
func (b *builder) closeGatesBetweenPublicEdges() {
	graph := b.graph
	keptTurns := graph.Turns[:0]
	for from := range roadgraph.EdgeID(len(graph.Edges)) {
		edge, firstTurn := &graph.Edges[from], int32(len(keptTurns))
		for _, turn := range graph.GetTurns(from) {
			if edge.IsAccessOnly || graph.Edges[turn.To].IsAccessOnly || !b.passesRestrictedGate(from, turn.To) {
				keptTurns = append(keptTurns, turn)
			}
		}
		edge.FirstTurn, edge.EndTurn = firstTurn, int32(len(keptTurns))
	}
	graph.Turns = keptTurns
}

func (b *builder) passesRestrictedGate(from, to roadgraph.EdgeID) bool {
	isUTurn := b.graph.Edges[from].Segment == b.graph.Edges[to].Segment
	return !isUTurn && b.nodes[b.graph.GetEndJunction(from)].access == accessRestricted
}

func (b *builder) needsAccessZone(id roadgraph.SegmentID) bool {
	segment := b.graph.Segments[id]
	return segment.AccessZone == 0 &&
		slices.ContainsFunc(b.graph.Edges[segment.FirstEdge:segment.EndEdge], func(edge roadgraph.Edge) bool { return edge.IsAccessOnly })
}

// fillAccessZone flood-fills zone from seed, across junctions.
func (b *builder) fillAccessZone(seed roadgraph.SegmentID, zone int32) {
	for pending := []roadgraph.SegmentID{seed}; len(pending) > 0; pending = pending[1:] {
		if !b.needsAccessZone(pending[0]) {
			continue
		}
		segment := &b.graph.Segments[pending[0]]
		segment.AccessZone = zone
		for _, neighbor := range slices.Concat(b.junctions[segment.From].arms, b.junctions[segment.To].arms) {
			pending = append(pending, neighbor.outbound.segment)
		}
	}
}
