package routing

import (
	"context"
	"math"
	"slices"
	"sync"

	"github.com/paulmach/orb/geo"

	"layby/internal/roadgraph"
)

const (
	landmarkCount = 16
	// unreachable is the table entry of an edge that has no path from or to a landmark.
	unreachable = math.MaxUint16
	// Real durations use only part of the range, so that unreachable exceeds any detour worth offering.
	maxReachable = unreachable / 4
)

// landmarkRow holds the durations between one edge and each landmark, indexed by Direction: Forward
// is from the landmark to the edge. It fills one cache line.
type landmarkRow [2][landmarkCount]uint16

// landmarkTable holds durations measured in the graph without the features in forbidden. They bound
// the cost of any search that avoids or forbids those features.
type landmarkTable struct {
	forbidden roadgraph.FeatureSet
	// rows is indexed by EdgeID. Its entries are multiples of unit, rounded down.
	rows []landmarkRow
	unit roadgraph.Duration
}

// buildLandmarkTables builds a table for each of the three cost functions that every request uses.
func (router *Router) buildLandmarkTables() []*landmarkTable {
	landmarks := selectLandmarks(router.graph)
	tables := []*landmarkTable{router.buildLandmarkTable(landmarks, 0)}
	for feature := range (roadgraph.Highway | roadgraph.Bridge).All {
		if slices.ContainsFunc(router.graph.Roads, func(road roadgraph.Road) bool { return road.Features.HasAny(feature) }) {
			tables = append(tables, router.buildLandmarkTable(landmarks, feature))
		}
	}
	return tables
}

// selectLandmarks spreads landmarks over the public network, each as far as possible from the map's
// centre and from the ones before it.
func selectLandmarks(graph *roadgraph.Graph) (landmarks [landmarkCount]roadgraph.EdgeID) {
	distancesM := slices.Repeat([]float64{math.Inf(1)}, len(graph.Edges))
	previous := graph.Bounds.Center()
	for index := range landmarks {
		farthestM := 0.0
		for edge := range roadgraph.EdgeID(len(graph.Edges)) {
			distancesM[edge] = min(distancesM[edge], geo.Distance(previous, graph.GetPointAt(edge, 0)))
			if distancesM[edge] > farthestM && !graph.Edges[edge].IsAccessOnly && graph.IsStoppable(graph.Edges[edge].Segment) {
				landmarks[index], farthestM = edge, distancesM[edge]
			}
		}
		previous = graph.GetPointAt(landmarks[index], 0)
	}
	return landmarks
}

func (router *Router) buildLandmarkTable(landmarks [landmarkCount]roadgraph.EdgeID, forbidden roadgraph.FeatureSet) *landmarkTable {
	var columns [2][landmarkCount][]roadgraph.Duration
	var group sync.WaitGroup
	for direction := range columns {
		group.Go(func() {
			for index, landmark := range landmarks {
				columns[direction][index] = router.measureDurations(landmark, Direction(direction), forbidden)
			}
		})
	}
	group.Wait()

	table := &landmarkTable{forbidden: forbidden, rows: make([]landmarkRow, len(router.graph.Edges))}
	for _, column := range slices.Concat(columns[Forward][:], columns[Backward][:]) {
		table.unit = max(table.unit, slices.Max(column)/maxReachable+1)
	}
	for edge := range table.rows {
		for direction := range columns {
			for index, column := range &columns[direction] {
				table.rows[edge][direction][index] = unreachable
				if column[edge] >= 0 {
					table.rows[edge][direction][index] = uint16(column[edge] / table.unit)
				}
			}
		}
	}
	return table
}

// measureDurations returns the duration between landmark and every edge, or -1 where there is no path.
func (router *Router) measureDurations(landmark roadgraph.EdgeID, direction Direction, forbidden roadgraph.FeatureSet) []roadgraph.Duration {
	sources := Waypoint{{Edge: landmark}}.toSources()
	s := router.startSearch(context.Background(), direction, sources, openZones{isAll: true}, Preferences{Forbidden: forbidden})
	defer s.release()
	s.settleUpTo(infiniteCost)

	durations := slices.Repeat([]roadgraph.Duration{-1}, len(s.labels))
	for _, edge := range s.reachedEdges {
		durations[edge] = s.labels[edge].cost.Duration()
	}
	return durations
}
