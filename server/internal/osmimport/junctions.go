package osmimport

import (
	"math"
	"slices"

	"github.com/paulmach/orb/geo"

	"layby/internal/roadgraph"
)

const (
	// Signals are often mapped at the stop lines and not on the junction's own node.
	maxSignalDistanceM = 30
	// A bearing is taken over this distance, so that a kerb radius does not distort it.
	bearingDistanceM = 12
)

// junction is a node where segments end. It has one arm at a dead end and two where a way continues another.
type junction struct {
	node         nodeIndex
	arms         []arm
	isSignalised bool
}

// arm is a segment as seen from one of its junctions.
type arm struct {
	// outbound leaves the junction.
	outbound   directedSegment
	way        *roadWay
	bearingDeg float64
	// isEntry and isExit tell whether traffic may enter and leave the junction by this arm.
	isEntry, isExit bool
}

func (b *builder) collectJunctions() {
	b.junctions = map[roadgraph.JunctionID]*junction{}
	for segment, nodes := range b.segmentNodes {
		reversedNodes := slices.Clone(nodes)
		slices.Reverse(reversedNodes)
		b.addArm(directedSegment{roadgraph.SegmentID(segment), forward}, nodes)
		b.addArm(directedSegment{roadgraph.SegmentID(segment), backward}, reversedNodes)
	}
}

// addArm adds outbound to the junction at nodes[0]. nodes are in outbound's direction.
func (b *builder) addArm(outbound directedSegment, nodes []nodeIndex) {
	id := roadgraph.JunctionID(nodes[0])
	if b.junctions[id] == nil {
		b.junctions[id] = &junction{node: nodes[0]}
	}
	start, center := b.junctions[id], b.nodes[nodes[0]].point

	bearingPoint := center
	for _, index := range nodes {
		if geo.Distance(center, bearingPoint) < bearingDistanceM {
			bearingPoint = b.nodes[index].point
		}
		if geo.Distance(center, b.nodes[index].point) > maxSignalDistanceM {
			break
		}
		start.isSignalised = start.isSignalised || b.nodes[index].hasSignals
	}
	start.arms = append(start.arms, arm{
		outbound:   outbound,
		way:        b.getWay(outbound.segment),
		bearingDeg: geo.Bearing(center, bearingPoint),
		isEntry:    b.isOpen(outbound.reverse()),
		isExit:     b.isOpen(outbound),
	})
}

// getArrivalArm returns the arm by which inbound, which ends at the junction, enters it.
func (junction *junction) getArrivalArm(inbound directedSegment) arm {
	return junction.arms[slices.IndexFunc(junction.arms, func(candidate arm) bool {
		return candidate.outbound == inbound.reverse()
	})]
}

// getTurnAngleDeg returns the change of heading between entering by from and leaving by to, from -180
// to 180. It is positive towards the oncoming lane: to the left in right-hand traffic, and mirrored.
func (b *builder) getTurnAngleDeg(from, to arm) float64 {
	clockwiseDeg := math.Remainder(to.bearingDeg-from.bearingDeg-180, 360)
	if b.graph.DrivingSide == roadgraph.DrivingSideLeft {
		return clockwiseDeg
	}
	return -clockwiseDeg
}
