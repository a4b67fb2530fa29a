package routing

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb"

	"layby/internal/roadgraph"
)

// Stretches of one type with a shorter gap between them are one feature.
const minFeatureGapM = 100

// Feature is something on a route that a driver may want to know about beforehand.
type Feature struct {
	// Type has exactly one bit set.
	Type roadgraph.FeatureSet
	Name string
	// Point and the offsets locate the feature's start. The Point of a Parking feature is the car park's.
	Point              orb.Point
	OffsetM, OffsetS   float64
	LengthM, DurationS float64
	// LaneCount and SpeedLimitKph are the highest values mapped along the feature, or 0.
	LaneCount, SpeedLimitKph int
}

// findFeatures lists, in driving order, the stretches of stretchTypes, highway exits, stops and places to stop.
func (router *Router) findFeatures(legs trip, steps []step, stretchTypes roadgraph.FeatureSet) []Feature {
	var presentTypes roadgraph.FeatureSet
	for _, current := range steps {
		presentTypes |= current.road.Features | current.turnFeatures
	}
	var features []Feature
	for featureType := range (stretchTypes & presentTypes).All {
		features = append(features, router.findStretches(steps, featureType)...)
	}
	features = slices.Concat(router.findStops(legs, steps), router.findPlacesToStop(steps, features), features, router.findHighwayExits(steps))
	slices.SortStableFunc(features, func(first, second Feature) int { return cmp.Compare(first.OffsetM, second.OffsetM) })
	return features
}

// findStretches joins the roads and turns that have featureType into features.
func (router *Router) findStretches(steps []step, featureType roadgraph.FeatureSet) []Feature {
	var features []Feature
	// roadSteps holds, for each feature, the steps that its name, lanes and limit are read from.
	var roadSteps [][]step
	addPart := func(part Feature, roadStep step) {
		if len(features) > 0 {
			previous := &features[len(features)-1]
			if part.OffsetM-(previous.OffsetM+previous.LengthM) < minFeatureGapM {
				previous.LengthM = part.OffsetM + part.LengthM - previous.OffsetM
				previous.DurationS = part.OffsetS + part.DurationS - previous.OffsetS
				roadSteps[len(features)-1] = append(roadSteps[len(features)-1], roadStep)
				return
			}
		}
		features, roadSteps = append(features, part), append(roadSteps, []step{roadStep})
	}

	for index, current := range steps {
		if current.road.Features.HasAny(featureType) && current.isDriven() {
			addPart(router.newFeatureAlong(current, featureType), current)
		}
		if current.turnFeatures.HasAny(featureType) {
			addPart(router.newFeatureAtEnd(current, featureType), steps[index+1])
		}
	}
	for index := range features {
		router.describeStretch(&features[index], roadSteps[index])
	}
	return features
}

func (router *Router) describeStretch(feature *Feature, roadSteps []step) {
	feature.Name = getLongestName(roadSteps, func(current *step) string {
		if feature.Type.HasAny(structures) {
			return cmp.Or(current.road.StructureName, current.road.Name)
		}
		return current.road.Name
	})
	for _, current := range roadSteps {
		feature.LaneCount = max(feature.LaneCount, int(current.road.LaneCount))
		feature.SpeedLimitKph = max(feature.SpeedLimitKph, int(router.graph.Edges[current.edge].SpeedLimitKph))
	}
}

// findHighwayExits lists every exit that steps pass or take.
func (router *Router) findHighwayExits(steps []step) []Feature {
	var exits []Feature
	for _, current := range steps {
		if !current.road.IsHighwayMainline() {
			continue
		}
		if name, isExit := router.graph.ExitNames[router.graph.GetEndJunction(current.edge)]; isExit {
			exit := router.newFeatureAtEnd(current, roadgraph.HighwayExit)
			exit.Name = name
			exits = append(exits, exit)
		}
	}
	return exits
}

func (router *Router) findStops(legs trip, steps []step) []Feature {
	var stops []Feature
	stepCount := 0
	for _, current := range legs[:len(legs)-1] {
		stepCount += len(current.Edges)
		stops = append(stops, router.newFeatureAtEnd(steps[stepCount-1], roadgraph.Stop))
	}
	return stops
}

func (router *Router) newFeatureAlong(current step, featureType roadgraph.FeatureSet) Feature {
	return Feature{
		Type:      featureType,
		Point:     router.graph.GetPointAt(current.edge, current.startFraction),
		OffsetM:   current.offsetM,
		OffsetS:   current.offsetS,
		LengthM:   current.lengthM,
		DurationS: current.durationS,
	}
}

func (router *Router) newFeatureAtEnd(current step, featureType roadgraph.FeatureSet) Feature {
	return Feature{
		Type:    featureType,
		Point:   router.graph.GetPointAt(current.edge, current.endFraction),
		OffsetM: current.offsetM + current.lengthM,
		OffsetS: current.offsetS + current.durationS,
	}
}
