package routing

import (
	"errors"

	"layby/internal/roadgraph"
)

// findStrictTrip returns the best trip, and preferences that forbid every avoided feature it lacks.
//
// The trip with the least total exposure may use an avoidable feature to shorten an unavoidable one.
// So when it has several, each is forbidden in turn, and stays forbidden if a trip still exists.
func (p *planner) findStrictTrip(waypoints []Waypoint, preferences Preferences) (trip, Preferences, error) {
	excluded := preferences.getExcluded()
	best, err := p.findTrip(waypoints, preferences, infiniteCost)
	if err != nil || excluded == 0 {
		return best, preferences, err
	}
	used := p.getExcludedFeatures(best, preferences)
	for feature := range excluded.All {
		if !used.HasAny(feature) || used == feature {
			continue
		}
		stricter, err := p.findTrip(waypoints, preferences.withForbidden(excluded&^used|feature), infiniteCost)
		if err == nil {
			best, used = stricter, p.getExcludedFeatures(stricter, preferences)
		} else if !errors.Is(err, ErrNoRoute) {
			return nil, preferences, err
		}
	}
	return best, preferences.withForbidden(excluded &^ used), nil
}

// getExcludedFeatures returns the features of legs that preferences avoid or forbid.
func (router *Router) getExcludedFeatures(legs trip, preferences Preferences) roadgraph.FeatureSet {
	model := newCostModel(router.graph, preferences)
	var features roadgraph.FeatureSet
	for current := range router.listSteps(legs) {
		features |= model.getExcludedOnStep(current)
	}
	return features
}

func (model *costModel) getExcludedOnStep(current step) roadgraph.FeatureSet {
	features := current.turnFeatures & model.excluded
	if current.isDriven() {
		features |= model.getExcludedOnRoad(current.edge)
	}
	return features
}
