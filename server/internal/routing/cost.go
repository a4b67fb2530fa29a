package routing

import (
	"cmp"
	"math"

	"layby/internal/hierarchy"
	"layby/internal/roadgraph"
)

// Cost orders paths by their exposure to avoided features first and by their duration second. The
// exposure, in metres, is in the high 32 bits and the duration in the low 32, so no detour is too
// long to save one metre of exposure.
type Cost int64

const (
	exposureShift      = 32
	infiniteCost  Cost = hierarchy.Unreachable
	// turnExposureM is the exposure of a feature that has no length, such as a merge.
	turnExposureM = 200
	// overMaxSpeed lets the speed ceiling be avoided or forbidden like a feature of the graph.
	overMaxSpeed roadgraph.FeatureSet = 1 << 15

	structures        = roadgraph.Bridge | roadgraph.Tunnel
	flagFeatures      = roadgraph.Highway | structures | roadgraph.Toll | roadgraph.Ferry
	avoidableFeatures = flagFeatures | roadgraph.Merge | roadgraph.Roundabout | roadgraph.CrossTrafficTurn
)

// Duration returns the travel time, including what Preferences.GetPenalty added.
func (cost Cost) Duration() roadgraph.Duration {
	return roadgraph.Duration(cost & (1<<exposureShift - 1))
}

// scaleDuration returns the cost of a path with the same exposure and factor times the duration.
func (cost Cost) scaleDuration(factor float64) Cost {
	return cost + Cost(float64(cost.Duration())*(factor-1))
}

// Preferences define the cost function of a search. The zero value gives the fastest route.
type Preferences struct {
	// Avoided features are used only when no route lacks them, and then as little as possible.
	Avoided roadgraph.FeatureSet
	// Forbidden features are never used.
	Forbidden roadgraph.FeatureSet
	// MinAvoidedLengthM exempts shorter bridges and tunnels from Avoided and Forbidden.
	MinAvoidedLengthM float64
	// MaxSpeedKph, unless 0, avoids faster roads in the manner of Avoided.
	MaxSpeedKph int
	// GetPenalty, if set, returns a non-negative addition to the duration of an edge.
	GetPenalty func(roadgraph.EdgeID) roadgraph.Duration
}

// getExcluded returns every feature that the preferences avoid or forbid, overMaxSpeed included.
func (preferences Preferences) getExcluded() roadgraph.FeatureSet {
	if preferences.MaxSpeedKph > 0 {
		return preferences.Avoided | preferences.Forbidden | overMaxSpeed
	}
	return preferences.Avoided | preferences.Forbidden
}

func (preferences Preferences) withForbidden(features roadgraph.FeatureSet) Preferences {
	preferences.Forbidden |= features
	return preferences
}

// costModel applies Preferences to a graph.
type costModel struct {
	graph       *roadgraph.Graph
	preferences Preferences
	excluded    roadgraph.FeatureSet
	maxSpeedKph int
}

func newCostModel(graph *roadgraph.Graph, preferences Preferences) costModel {
	return costModel{graph, preferences, preferences.getExcluded(), cmp.Or(preferences.MaxSpeedKph, math.MaxInt)}
}

// getArcCost returns the cost of an arc along drivenEdge. For most arcs it does not read the graph.
func (model *costModel) getArcCost(drivenEdge roadgraph.EdgeID, along arc) Cost {
	cost := Cost(along.duration)
	if along.features.HasAny(model.excluded) || int(along.speedKph) > model.maxSpeedKph {
		return cost + model.getSurcharge(drivenEdge, 1, along.features)
	}
	return cost + model.getPenalty(drivenEdge, 1)
}

// getCost returns the cost of driving share of edge and then making turn, which may be the zero Turn.
func (model *costModel) getCost(edge roadgraph.EdgeID, share float64, turn roadgraph.Turn) Cost {
	duration := Cost(float64(model.graph.Edges[edge].Duration)*share) + Cost(turn.Duration)
	return duration + model.getSurcharge(edge, share, turn.Features)
}

// getSurcharge returns what the preferences add to the duration of share of edge and of a turn with turnFeatures.
func (model *costModel) getSurcharge(edge roadgraph.EdgeID, share float64, turnFeatures roadgraph.FeatureSet) Cost {
	onRoad, atTurn := model.getExcludedOnRoad(edge), turnFeatures&model.excluded&^model.graph.GetRoad(edge).Features
	if share == 0 {
		onRoad = 0
	}
	if (onRoad | atTurn).HasAny(model.preferences.Forbidden) {
		return infiniteCost
	}
	var surcharge Cost
	if onRoad != 0 {
		surcharge += Cost(float64(model.graph.GetSegment(edge).LengthM)*share+1) << exposureShift
	}
	if atTurn != 0 {
		surcharge += turnExposureM << exposureShift
	}
	return surcharge + model.getPenalty(edge, share)
}

func (model *costModel) getPenalty(edge roadgraph.EdgeID, share float64) Cost {
	if model.preferences.GetPenalty == nil {
		return 0
	}
	return Cost(float64(model.preferences.GetPenalty(edge)) * share)
}

// getExcludedOnRoad returns the features of edge that the preferences avoid or forbid.
func (model *costModel) getExcludedOnRoad(edge roadgraph.EdgeID) roadgraph.FeatureSet {
	features := model.graph.GetRoad(edge).Features
	if float64(model.graph.GetSegment(edge).StructureLengthM) < model.preferences.MinAvoidedLengthM {
		features &^= structures
	}
	if int(getRoadSpeedKph(model.graph, edge)) > model.maxSpeedKph {
		features |= overMaxSpeed
	}
	return features & model.excluded
}

// getRoadSpeedKph returns the speed that MaxSpeedKph is compared with. A road with no mapped limit
// counts at its class's typical speed, so an untagged motorway does not pass for a slow road.
func getRoadSpeedKph(graph *roadgraph.Graph, edge roadgraph.EdgeID) uint8 {
	return cmp.Or(graph.Edges[edge].SpeedLimitKph, graph.GetRoad(edge).GetTypicalSpeedKph())
}
