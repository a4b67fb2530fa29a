package osmimport

import (
	"math"
	"slices"

	"layby/internal/roadgraph"
)

const (
	minTurnAngleDeg  = 45
	maxMergeAngleDeg = 60
	// maxMedianWidthM is the longest segment that is taken to join the two carriageways of one road.
	maxMedianWidthM = 35
)

// manoeuvre is a passage through a junction.
type manoeuvre struct {
	junction *junction
	from, to arm
	// angleDeg is the result of getTurnAngleDeg.
	angleDeg float64
}

func (b *builder) getTurnFeatures(turn manoeuvre) roadgraph.FeatureSet {
	switch {
	case len(turn.junction.arms) <= 2 || turn.from == turn.to:
		return 0
	case b.nodes[turn.junction.node].isMiniRoundabout:
		return roadgraph.Roundabout
	case isMerge(turn):
		return roadgraph.Merge
	case turn.junction.isSignalised:
		return roadgraph.TrafficSignals
	case b.isCrossTrafficTurn(turn):
		return roadgraph.CrossTrafficTurn
	default:
		return 0
	}
}

// isMerge reports whether turn joins the through traffic of a highway from any other road, or that
// of a divided trunk road from a ramp without signals.
func isMerge(turn manoeuvre) bool {
	from, to := turn.from.way, turn.to.way
	isOntoHighway := to.IsHighwayMainline() && (from.IsLink || from.Class > roadgraph.ClassTrunk)
	isOntoDividedTrunk := to.Class == roadgraph.ClassTrunk && to.IsOneWay && !to.IsLink && !to.Features.HasAny(roadgraph.Roundabout) &&
		from.IsLink && !turn.junction.isSignalised && math.Abs(turn.angleDeg) <= maxMergeAngleDeg
	return (isOntoHighway || isOntoDividedTrunk) && turn.hasOtherArm(func(other arm) bool {
		return other.isEntry && other.way.Class <= roadgraph.ClassTrunk
	})
}

// isCrossTrafficTurn reports whether turn is a far-side turn that crosses the traffic of a main road.
func (b *builder) isCrossTrafficTurn(turn manoeuvre) bool {
	if turn.angleDeg < minTurnAngleDeg || (turn.from.way.Features | turn.to.way.Features).HasAny(roadgraph.Roundabout) {
		return false
	}
	isOffMainRoad := isMainRoad(turn.from) && turn.hasOtherArm(func(other arm) bool {
		return isMainRoad(other) && other.isEntry && math.Abs(b.getTurnAngleDeg(turn.from, other)) < minTurnAngleDeg
	})
	isOntoMainRoad := isMainRoad(turn.to) && turn.hasOtherArm(func(other arm) bool {
		return isMainRoad(other) && other.isExit && b.getTurnAngleDeg(turn.from, other) < turn.angleDeg
	})
	return isOffMainRoad && turn.from.isExit || isOntoMainRoad && turn.to.isEntry ||
		b.hasOppositeCarriageway(turn.from, turn.to) || b.hasOppositeCarriageway(turn.to, turn.from)
}

// hasOppositeCarriageway reports whether carriageway is one half of a divided main road, and median
// leads from it to an unsignalised junction with the other half.
func (b *builder) hasOppositeCarriageway(carriageway, median arm) bool {
	if !isMainRoad(carriageway) || !carriageway.way.IsOneWay || b.graph.Segments[median.outbound.segment].LengthM > maxMedianWidthM {
		return false
	}
	farJunction := b.getEndJunction(median.outbound)
	return !farJunction.isSignalised && slices.ContainsFunc(farJunction.arms, func(other arm) bool {
		isParallel := math.Abs(math.Remainder(other.bearingDeg-carriageway.bearingDeg, 360)) < minTurnAngleDeg
		return isMainRoad(other) && other.way.IsOneWay && isParallel && other.isEntry != carriageway.isEntry
	})
}

func isMainRoad(candidate arm) bool {
	return candidate.way.Class <= roadgraph.ClassSecondary && !candidate.way.IsLink
}

// hasOtherArm reports whether an arm that turn does not use satisfies predicate.
func (turn manoeuvre) hasOtherArm(predicate func(arm) bool) bool {
	return slices.ContainsFunc(turn.junction.arms, func(other arm) bool {
		return other != turn.from && other != turn.to && predicate(other)
	})
}
