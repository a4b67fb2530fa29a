package routing

import (
	"slices"

	"layby/internal/roadgraph"
)

// maxFeatureFreeStretch is the longest duration, relative to the best trip's, at which a trip is
// offered for lacking highways or bridges.
const maxFeatureFreeStretch = 2

// addFeatureFreeTrips returns best, then a trip without highways if best has one, then a trip without
// bridges, and if possible without highways too, unless one of the first two is such a trip already.
func (p *planner) addFeatureFreeTrips(best trip, waypoints []Waypoint, preferences Preferences) []trip {
	const highway, bridge = roadgraph.Highway, roadgraph.Bridge
	hasFeature := func(legs trip, feature roadgraph.FeatureSet) bool {
		model := newCostModel(p.graph, Preferences{Avoided: feature, MinAvoidedLengthM: preferences.MinAvoidedLengthM})
		return slices.ContainsFunc(legs, func(current leg) bool {
			return slices.ContainsFunc(current.Edges, func(edge roadgraph.EdgeID) bool { return model.getExcludedOnRoad(edge) != 0 })
		})
	}
	findTripWithout := func(features roadgraph.FeatureSet) (legs trip, isFound bool) {
		if unavoidable := preferences.Avoided &^ preferences.Forbidden; unavoidable.HasAny(features) {
			return nil, false
		}
		legs, err := p.findTrip(waypoints, preferences.withForbidden(features), best.getCost().scaleDuration(maxFeatureFreeStretch))
		return legs, err == nil
	}

	trips := []trip{best}
	highwayFree, hasHighwayFree := best, true
	if hasFeature(best, highway) {
		if highwayFree, hasHighwayFree = findTripWithout(highway); hasHighwayFree {
			trips = append(trips, highwayFree)
		}
	}
	if hasHighwayFree && !hasFeature(highwayFree, bridge) {
		return trips
	}

	bridgeFree, isNew := best, false
	if hasFeature(best, bridge) {
		if bridgeFree, isNew = findTripWithout(bridge); !isNew {
			return trips
		}
	}
	if hasHighwayFree && hasFeature(bridgeFree, highway) {
		if withoutBoth, isFound := findTripWithout(highway | bridge); isFound {
			bridgeFree, isNew = withoutBoth, true
		}
	}
	if isNew {
		return append(trips, bridgeFree)
	}
	return trips
}
