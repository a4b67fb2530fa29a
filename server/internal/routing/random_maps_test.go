package routing_test

import (
	"errors"
	"fmt"
	"math"
	"math/rand/v2"
	"slices"
	"strings"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/require"

	"layby/dev/testmap"
	"layby/internal/roadgraph"
	"layby/internal/routing"
)

const (
	gridNodes          = "abcdefghijklmnopqrstuvwxyz0123456789"
	gridSide           = 6
	randomMapCount     = 12
	searchesPerMap     = 25
	allAvoidanceValues = 1 << 8
)

var randomWayTags = []string{
	"", "", "", "", "highway=primary", "highway=primary", "oneway=yes", "oneway=-1", "bridge=yes", "bridge=yes, toll=yes",
	"tunnel=yes", "toll=yes", "highway=motorway", "highway=motorway_link", "access=private", "maxspeed=80", "junction=roundabout",
}

// randomSearch is a successful search on a seeded grid of mixed roads.
type randomSearch struct {
	name        string
	router      *routing.Router
	waypoints   []routing.Waypoint
	preferences routing.Preferences
	routes      []routing.Route
}

func newRandomGrid(random *rand.Rand) testmap.Map {
	grid := testmap.Map{Ways: ways{}}
	for index, node := range gridNodes {
		grid.Sketch += string(node) + strings.Repeat(" ", random.IntN(3))
		neighborIndexes := []int{index + gridSide, index + 1}
		if index%gridSide == gridSide-1 {
			grid.Sketch, neighborIndexes = grid.Sketch+"\n", neighborIndexes[:1]
		}
		for _, neighborIndex := range neighborIndexes {
			if neighborIndex < len(gridNodes) {
				grid.Ways[string(node)+string(gridNodes[neighborIndex])] = randomWayTags[random.IntN(len(randomWayTags))]
			}
		}
	}
	return grid
}

func runRandomSearches(t *testing.T, stopCount int) []randomSearch {
	var searches []randomSearch
	for seed := range uint64(randomMapCount) {
		random := rand.New(rand.NewPCG(seed, 0))
		router := routing.NewRouter(newRandomGrid(random).BuildGraph(t))
		bounds := router.Graph().Bounds
		for index := range searchesPerMap {
			current := randomSearch{name: fmt.Sprintf("seed %d, search %d", seed, index), router: router, preferences: routing.Preferences{
				Avoided:           roadgraph.FeatureSet(random.IntN(allAvoidanceValues) & random.IntN(allAvoidanceValues)),
				MinAvoidedLengthM: float64(random.IntN(2) * 120),
			}}
			var points []orb.Point
			for range stopCount + 2 {
				point := orb.Point{bounds.Right() * random.Float64(), bounds.Bottom() * random.Float64()}
				waypoint, err := router.SnapPoint(point)
				require.NoError(t, err)
				points, current.waypoints = append(points, point), append(current.waypoints, waypoint)
			}
			var err error
			if current.routes, err = router.SearchRoutes(t.Context(), points, current.preferences); !errors.Is(err, routing.ErrTooClose) {
				require.NoError(t, err, current.name)
				searches = append(searches, current)
			}
		}
	}
	return searches
}

func TestFirstRouteIsAsGoodAsDijkstrasOnRandomMaps(t *testing.T) {
	comparedCount := 0
	for _, current := range runRandomSearches(t, 0) {
		tree, err := current.router.BuildTree(t.Context(), current.waypoints[0], routing.Forward, current.preferences, math.MaxInt32)
		require.NoError(t, err)
		end := current.waypoints[1][0].Edge
		if isOnOrigin := slices.ContainsFunc(current.waypoints[0], func(start routing.Position) bool { return start.Edge == end }); tree.Contains(end) && !isOnOrigin {
			path, err := current.router.FindPath(t.Context(), []routing.Waypoint{current.waypoints[0], {{Edge: end}}}, current.preferences)
			require.NoError(t, err)
			route, err := current.router.BuildRoute(t.Context(), path, 0)
			require.NoError(t, err)
			require.InDelta(t, tree.GetCost(end).Duration().Seconds(), route.DurationS, 0.11, current.name)
			comparedCount++
		}
		tree.Release()
	}
	require.Greater(t, comparedCount, 200)
}

func TestFirstRouteIsTheFastestOnRandomMaps(t *testing.T) {
	for _, current := range runRandomSearches(t, 1) {
		for _, route := range current.routes {
			require.GreaterOrEqual(t, route.DurationS, current.routes[0].DurationS-0.5, current.name)
		}
	}
}

func TestNoUnavoidableFeatureCouldBeDroppedOnRandomMaps(t *testing.T) {
	for _, current := range runRandomSearches(t, 1) {
		for _, route := range current.routes {
			for feature := range route.Unavoidable.All {
				stricter := current.preferences
				stricter.Forbidden = stricter.Avoided&^route.Unavoidable | feature
				_, err := current.router.FindPath(t.Context(), current.waypoints, stricter)
				require.ErrorIs(t, err, routing.ErrNoRoute, current.name)
			}
		}
	}
}

func TestUnavoidableMatchesTheListedFeaturesOnRandomMaps(t *testing.T) {
	for _, current := range runRandomSearches(t, 1) {
		for _, route := range current.routes {
			var listed, exempt roadgraph.FeatureSet
			for _, feature := range route.Features {
				listed |= feature.Type
			}
			if current.preferences.MinAvoidedLengthM > 0 {
				exempt = roadgraph.Bridge | roadgraph.Tunnel
			}
			require.Equal(t, listed&current.preferences.Avoided&^exempt, route.Unavoidable&^exempt, current.name)
		}
	}
}

func TestGeometryIsAsLongAsTheRouteOnRandomMaps(t *testing.T) {
	for _, current := range runRandomSearches(t, 3) {
		for _, route := range current.routes {
			require.InDelta(t, route.DistanceM, geo.Length(route.Geometry), 0.5, current.name)
		}
	}
}
