package routing

import (
	"errors"

	"layby/internal/roadgraph"
)

// findStrictTrip returns the best trip, and forbids to later searches every avoided feature that it lacks.
//
// The trip with the least total exposure may use an avoidable feature to shorten an unavoidable one.
// So when it has several, each is forbidden in turn, and stays forbidden if a trip still exists.
func (t *tripSearch) findStrictTrip() (trip, error) {
	router, excluded := t.router, t.preferences.getExcluded()
	best, err := t.findCheapest(infiniteCost)
	if err != nil || excluded == 0 {
		return best, err
	}
	used := router.getExcludedFeatures(best, t.preferences)
	for feature := range excluded.All {
		if !used.HasAny(feature) || used == feature {
			continue
		}
		stricter, err := router.findTrip(t.ctx, t.waypoints, t.preferences.withForbidden(excluded&^used|feature), infiniteCost)
		if err == nil {
			best, used = stricter, router.getExcludedFeatures(stricter, t.preferences)
		} else if !errors.Is(err, ErrNoRoute) {
			return nil, err
		}
	}

	t.preferences = t.preferences.withForbidden(excluded &^ used)
	if hasForbiddenLabels := used != 0 && used != excluded; hasForbiddenLabels {
		t.fromOrigin.release()
		t.fromOrigin = t.startLegSearch(t.waypoints[0].toSources(), 0)
	}
	return best, nil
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
