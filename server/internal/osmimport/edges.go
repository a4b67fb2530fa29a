package osmimport

import "layby/internal/roadgraph"

const featuresWithoutUTurn = roadgraph.Highway | roadgraph.Ferry

// addEdges adds an edge for each history of each open direction of each segment.
func (b *builder) addEdges() {
	graph := b.graph
	for segment := range roadgraph.SegmentID(len(graph.Segments)) {
		graph.Segments[segment].FirstEdge = roadgraph.EdgeID(len(graph.Edges))
		for _, directed := range []directedSegment{{segment, forward}, {segment, backward}} {
			if !b.isOpen(directed) {
				continue
			}
			for _, history := range b.rules.getHistories(directed) {
				b.edgeHistories = append(b.edgeHistories, history)
				graph.Edges = append(graph.Edges, roadgraph.Edge{
					Segment:       segment,
					IsReversed:    directed.direction == backward,
					Duration:      b.getTravelDuration(directed),
					SpeedLimitKph: b.getWay(segment).speedLimitsKph[directed.direction],
				})
			}
		}
		graph.Segments[segment].EndEdge = roadgraph.EdgeID(len(graph.Edges))
	}
}

// addTurns adds the permitted turns at the end of each edge.
func (b *builder) addTurns() {
	graph := b.graph
	for edge, history := range b.edgeHistories {
		inbound := history[len(history)-1]
		end := b.getEndJunction(inbound)
		from := end.getArrivalArm(inbound)
		graph.Edges[edge].FirstTurn = int32(len(graph.Turns))
		for _, to := range b.getPermittedExits(end, from, history) {
			current := manoeuvre{junction: end, from: from, to: to, angleDeg: b.getTurnAngleDeg(from, to)}
			features := b.getTurnFeatures(current)
			graph.Turns = append(graph.Turns, roadgraph.Turn{
				To:       b.findNextEdge(history, to.outbound),
				Duration: b.getTurnDuration(current, features),
				Features: features,
			})
		}
		graph.Edges[edge].EndTurn = int32(len(graph.Turns))
	}
}

// getPermittedExits returns the arms by which a car that arrived by from may leave. The U-turn is
// among them only at a dead end: where nothing continues but a restricted road, a highway or a ferry.
func (b *builder) getPermittedExits(at *junction, from arm, history []directedSegment) []arm {
	var exits []arm
	isDeadEnd := true
	for _, to := range at.arms {
		if to != from && to.isExit && b.nodes[at.node].access != accessDenied && b.rules.isPermitted(history, to.outbound) {
			exits = append(exits, to)
			isRestricted := b.nodes[at.node].access != accessPublic || to.way.access > from.way.access
			isDeadEnd = isDeadEnd && (isRestricted || to.way.Features.HasAny(featuresWithoutUTurn))
		}
	}
	if isDeadEnd && from.isExit && !from.way.Features.HasAny(featuresWithoutUTurn) && b.rules.isPermitted(history, from.outbound) {
		exits = append(exits, from)
	}
	return exits
}

// findNextEdge returns the edge of next with the longest history that matches the one just driven.
func (b *builder) findNextEdge(history []directedSegment, next directedSegment) roadgraph.EdgeID {
	segment := b.graph.Segments[next.segment]
	bestEdge, bestLength := segment.FirstEdge, 0
	for edge := segment.FirstEdge; edge < segment.EndEdge; edge++ {
		candidate := b.edgeHistories[edge]
		lastIndex := len(candidate) - 1
		if len(candidate) > bestLength && candidate[lastIndex] == next && hasSuffix(history, candidate[:lastIndex]) {
			bestEdge, bestLength = edge, len(candidate)
		}
	}
	return bestEdge
}
