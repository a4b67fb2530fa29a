package osmimport

import (
	"math"

	"github.com/paulmach/orb/geo"

	"layby/internal/roadgraph"
)

// The model is free-flowing traffic: no congestion, and an average wait at signals.
const (
	speedLimitUtilisation = 0.8
	signalDelayS          = 5
	// A turn's delay grows with its angle, from nothing at maxStraightAngleDeg to these values at 90°.
	nearSideTurnDelayS  = 3
	farSideTurnDelayS   = 6
	maxStraightAngleDeg = 25
	crossTrafficDelayS  = 3
	uTurnDelayS         = 25
	ferryBoardingDelayS = 600
	kphPerMps           = 3.6
)

// getTravelDuration returns the time from the start of directed to its end, which is never 0.
func (b *builder) getTravelDuration(directed directedSegment) roadgraph.Duration {
	speedMps := b.getTravelSpeedKph(b.getWay(directed.segment), directed.direction) / kphPerMps
	seconds := float64(b.graph.Segments[directed.segment].LengthM) / speedMps
	nodes := b.segmentNodes[directed.segment]
	for _, index := range nodes[1 : len(nodes)-1] {
		if b.nodes[index].hasSignals {
			seconds += signalDelayS
		}
	}
	return max(1, roadgraph.NewDuration(min(seconds, roadgraph.MaxEdgeDuration.Seconds())))
}

func (b *builder) getTravelSpeedKph(way *roadWay, direction uint8) float64 {
	if way.ferryDuration > 0 {
		return max(1, geo.Length(b.getLine(way.nodes))/way.ferryDuration.Seconds()*kphPerMps)
	}
	speedKph := float64(way.GetTypicalSpeedKph())
	if limitKph := way.speedLimitsKph[direction]; limitKph > 0 {
		speedKph = float64(limitKph) * speedLimitUtilisation
	}
	if way.surfaceSpeedKph > 0 {
		speedKph = min(speedKph, float64(way.surfaceSpeedKph))
	}
	return speedKph
}

func (b *builder) getTurnDuration(turn manoeuvre, features roadgraph.FeatureSet) roadgraph.Duration {
	if turn.from == turn.to {
		return roadgraph.NewDuration(uTurnDelayS)
	}
	seconds := 0.0
	if len(turn.junction.arms) > 2 {
		sharpness := max(0, math.Abs(turn.angleDeg)-maxStraightAngleDeg) / (90 - maxStraightAngleDeg)
		if turn.angleDeg > 0 {
			seconds += sharpness * farSideTurnDelayS
		} else {
			seconds += sharpness * nearSideTurnDelayS
		}
	}
	if b.nodes[turn.junction.node].hasSignals {
		seconds += signalDelayS
	}
	if features.HasAny(roadgraph.CrossTrafficTurn) {
		seconds += crossTrafficDelayS
	}
	if turn.to.way.Class == roadgraph.ClassFerry && turn.from.way.Class != roadgraph.ClassFerry {
		seconds += ferryBoardingDelayS
	}
	return roadgraph.NewDuration(seconds)
}
