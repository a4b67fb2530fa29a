package sampletown_test

import (
	"net/http"
	"os"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/dev/sampletown"
	"layby/dev/testserver"
	"layby/internal/api"
)

func TestWriteFileIsDeterministic(t *testing.T) {
	var contents [2][]byte
	for index := range contents {
		path, err := sampletown.WriteFile(t.TempDir())
		require.NoError(t, err)
		contents[index], err = os.ReadFile(path)
		require.NoError(t, err)
	}

	assert.True(t, slices.Equal(contents[0], contents[1]))
}

func TestAlderbrook(t *testing.T) {
	server := testserver.Start(t, testserver.WithSampleTown(t))
	searchRoutes := func(t *testing.T, origin, destination string, avoided ...api.AvoidableFeature) []api.Route {
		request := api.RouteSearchRequest{Origin: api.Waypoint{Label: &origin}, Destination: api.Waypoint{Label: &destination}}
		if len(avoided) > 0 {
			request.AvoidedFeatures = &avoided
		}
		return testserver.RequireOK[api.RouteSearchResult](t, server.Send(t, http.MethodPost, "/routes/search", request)).Routes
	}
	searchLoops := func(t *testing.T, situation api.Situation, durationS int) []api.Route {
		request := api.PracticeRouteRequest{Origin: api.Waypoint{Label: new("14 Orchard Lane")}, Situation: situation, TargetDurationS: durationS}
		return testserver.RequireOK[api.PracticeRouteResult](t, server.Send(t, http.MethodPost, "/routes/practice", request)).Routes
	}

	t.Run("every sample address has a route", func(t *testing.T) {
		for _, address := range sampletown.ListSampleAddresses() {
			assert.NotEmpty(t, searchRoutes(t, "Town Common", address), address)
		}
	})

	t.Run("the library is reached by the toll motorway and by two other bridges", func(t *testing.T) {
		routes := searchRoutes(t, "14 Orchard Lane", "Alderbrook Library")

		require.Len(t, routes, 3)
		assert.Subset(t, routes[0].Flags, []api.RouteFlag{api.RouteFlagHighway, api.RouteFlagToll})
		assert.ElementsMatch(t, []string{"Route 9", "Mill Street", "North Road"}, []string{routes[0].MainRoadName, routes[1].MainRoadName, routes[2].MainRoadName})
	})

	t.Run("the river cannot be crossed without a bridge", func(t *testing.T) {
		route := searchRoutes(t, "14 Orchard Lane", "Alderbrook Library", api.AvoidableFeatureBridge)[0]

		assert.Contains(t, route.UnavoidableFeatures, api.AvoidableFeatureBridge)
	})

	t.Run("the brook's bridge can be avoided with via points", func(t *testing.T) {
		fastest := searchRoutes(t, "Riverside Park", "Northfield School")[0]
		detour := searchRoutes(t, "Riverside Park", "Northfield School", api.AvoidableFeatureBridge)[0]

		assert.Contains(t, fastest.Flags, api.RouteFlagBridge)
		assert.Empty(t, detour.Flags)
		assert.NotEmpty(t, detour.ViaPoints)
	})

	t.Run("the lighthouse is reached by ferry", func(t *testing.T) {
		assert.Contains(t, searchRoutes(t, "14 Orchard Lane", "Gull Point Lighthouse")[0].Flags, api.RouteFlagFerry)
	})

	t.Run("the via points of a long loop fit a navigator link", func(t *testing.T) {
		for _, route := range searchLoops(t, "rain", 2400) {
			assert.LessOrEqual(t, len(route.ViaPoints), 9)
		}
	})

	t.Run("every situation has a loop of about the requested duration", func(t *testing.T) {
		for _, situation := range []api.Situation{"highways", "bridges", "merging", "night", "rain", "busyIntersections", "parking", "passengers", "afterIncident"} {
			assert.InEpsilon(t, 600, searchLoops(t, situation, 600)[0].DurationS, 0.25, situation)
		}
	})
}
