package routing

import (
	"context"
	"math"
	"runtime"
	"slices"

	"github.com/paulmach/orb/geo"
	"golang.org/x/sync/errgroup"

	"layby/internal/roadgraph"
)

const (
	landmarkCount = 16
	maxPotential  = math.MaxUint16
	// Real durations use only part of the range, so an edge that a landmark cannot reach looks further
	// away than any detour worth offering.
	maxReachablePotential = maxPotential / 4
)

// potential assigns each edge a value such that a drive from edge a to edge b takes at least
// values[b] - values[a] units. By the triangle inequality, the durations from a landmark have this
// property, and so do the negated durations to it.
type potential struct {
	values []uint16
	unit   roadgraph.Duration
}

// landmarkSet holds potentials measured in the graph without the features in forbidden. They bound
// the cost of any search that avoids or forbids those features.
type landmarkSet struct {
	forbidden  roadgraph.FeatureSet
	potentials []potential
}

// buildLandmarkSets measures each landmark for the three cost functions that every request uses.
func (router *Router) buildLandmarkSets() []landmarkSet {
	var sets []landmarkSet
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	landmarks := selectLandmarkEdges(router.graph)
	for _, forbidden := range []roadgraph.FeatureSet{0, roadgraph.Highway, roadgraph.Bridge} {
		isOnMap := slices.ContainsFunc(router.graph.Roads, func(road roadgraph.Road) bool { return road.Features.HasAny(forbidden) })
		if forbidden != 0 && !isOnMap {
			continue
		}
		potentials := make([]potential, 2*len(landmarks))
		for index := range potentials {
			group.Go(func() error {
				potentials[index] = router.measurePotential(landmarks[index/2], Direction(index%2), forbidden)
				return nil
			})
		}
		sets = append(sets, landmarkSet{forbidden, potentials})
	}
	_ = group.Wait() // No task returns an error.
	return sets
}

// selectLandmarkEdges divides the map into equal sectors around its centre and returns the outermost
// public edge of each. A landmark bounds best the routes that lead towards it or away from it.
func selectLandmarkEdges(graph *roadgraph.Graph) []roadgraph.EdgeID {
	const noEdge = -1
	landmarks := slices.Repeat([]roadgraph.EdgeID{noEdge}, landmarkCount)
	var distancesM [landmarkCount]float64
	center := graph.Bounds.Center()
	for edge := range roadgraph.EdgeID(len(graph.Edges)) {
		if graph.Edges[edge].IsAccessOnly || !graph.IsStoppable(graph.Edges[edge].Segment) {
			continue
		}
		point := graph.GetPointAt(edge, 0)
		sector := int((geo.Bearing(center, point)+180)/360*landmarkCount) % landmarkCount
		if distanceM := geo.Distance(center, point); distanceM > distancesM[sector] {
			landmarks[sector], distancesM[sector] = edge, distanceM
		}
	}
	return slices.DeleteFunc(landmarks, func(edge roadgraph.EdgeID) bool { return edge == noEdge })
}

func (router *Router) measurePotential(landmark roadgraph.EdgeID, direction Direction, forbidden roadgraph.FeatureSet) potential {
	sources := Waypoint{{Edge: landmark}}.toSources()
	s := router.startSearch(context.Background(), direction, sources, openZones{isAll: true}, Preferences{Forbidden: forbidden})
	defer s.release()
	s.settleUpTo(infiniteCost)

	var maxCost Cost
	for _, edge := range s.reachedEdges {
		maxCost = max(maxCost, s.labels[edge].cost)
	}
	unit := maxCost/maxReachablePotential + 1
	values := make([]uint16, len(s.labels))
	for edge, edgeLabel := range s.labels {
		values[edge] = uint16(min(edgeLabel.cost/unit, maxPotential))
		if direction == Backward {
			values[edge] = maxPotential - values[edge]
		}
	}
	return potential{values, roadgraph.Duration(unit)}
}
