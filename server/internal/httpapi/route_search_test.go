package httpapi_test

import (
	"bytes"
	"context"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/twpayne/go-polyline"

	"layby/dev/testmap"
	"layby/dev/testserver"
	"layby/internal/api"
)

var riverMap = testmap.Map{
	Sketch: `
		a-b-------c-d---g-h        x-y-z
		  e-------f`,
	Ways: map[string]string{
		"ab": "name=West Street", "bc": "bridge=yes, name=Mill Bridge, lanes=2, maxspeed=45", "befc": "maxspeed=40",
		"cd": "", "dg": "tunnel=yes, maxspeed=70", "gh": "", "xy": "", "yz": "",
	},
}

func getRiverMapWaypoint(node string) api.Waypoint {
	point := riverMap.GetPoints(node)[0]
	return api.Waypoint{Lat: new(point.Lat()), Lng: new(point.Lon())}
}

func TestRouteSearch(t *testing.T) {
	server := testserver.Start(t, testserver.WithMapFile(t, riverMap.WriteFile(t)))
	west, east, pastTunnel := getRiverMapWaypoint("a"), getRiverMapWaypoint("d"), getRiverMapWaypoint("h")
	searchRoutes := func(t *testing.T, request api.RouteSearchRequest) api.RouteSearchResult {
		return testserver.RequireOK[api.RouteSearchResult](t, server.Send(t, http.MethodPost, "/routes/search", request))
	}

	t.Run("describes each feature of the fastest route", func(t *testing.T) {
		route := searchRoutes(t, api.RouteSearchRequest{Origin: west, Destination: east}).Routes[0]

		assert.Equal(t, []api.RouteFlag{api.RouteFlagBridge}, route.Flags)
		assert.Equal(t, []api.RouteFeature{{
			Type: api.FeatureTypeBridge, Name: new("Mill Bridge"), Lat: -0.000898, Lng: 0.000898,
			OffsetM: 100, OffsetS: 14, LengthM: 400, DurationS: 40, LaneCount: new(2), SpeedLimitKph: new(45),
		}}, route.Features)
	})

	t.Run("encodes every vertex as latitude and longitude at precision 5", func(t *testing.T) {
		route := searchRoutes(t, api.RouteSearchRequest{Origin: west, Destination: east}).Routes[0]

		expected := polyline.EncodeCoords([][]float64{{-0.0009, 0}, {-0.0009, 0.0009}, {-0.0009, 0.00449}, {-0.0009, 0.00539}})
		assert.Equal(t, string(expected), route.Polyline)
	})

	t.Run("offers a bridge-free alternative with its via point", func(t *testing.T) {
		routes := searchRoutes(t, api.RouteSearchRequest{Origin: west, Destination: east}).Routes

		require.Len(t, routes, 2)
		assert.Equal(t, []api.RouteFlag{}, routes[1].Flags)
		assert.Equal(t, []api.ViaPoint{{Lat: -0.001797, Lng: 0.002695, OffsetM: 400}}, routes[1].ViaPoints)
	})

	t.Run("reports the avoidance that it cannot honour", func(t *testing.T) {
		avoided := []api.AvoidableFeature{api.AvoidableFeatureBridge, api.AvoidableFeatureTunnel}

		route := searchRoutes(t, api.RouteSearchRequest{Origin: west, Destination: pastTunnel, AvoidedFeatures: &avoided}).Routes[0]

		assert.Equal(t, []api.AvoidableFeature{api.AvoidableFeatureTunnel}, route.UnavoidableFeatures)
	})

	t.Run("applies minAvoidedLengthM", func(t *testing.T) {
		avoided := []api.AvoidableFeature{api.AvoidableFeatureBridge}

		route := searchRoutes(t, api.RouteSearchRequest{Origin: west, Destination: east, AvoidedFeatures: &avoided, MinAvoidedLengthM: new(500)}).Routes[0]

		assert.Equal(t, []api.RouteFlag{api.RouteFlagBridge}, route.Flags)
	})

	t.Run("reports the length over maxSpeedKph", func(t *testing.T) {
		route := searchRoutes(t, api.RouteSearchRequest{Origin: west, Destination: pastTunnel, MaxSpeedKph: new(40)}).Routes[0]

		assert.Equal(t, new(200), route.OverMaxSpeedLengthM)
	})

	t.Run("resolves a stop that has only a label", func(t *testing.T) {
		result := searchRoutes(t, api.RouteSearchRequest{Origin: east, Destination: pastTunnel, Stops: &[]api.Waypoint{{Label: new("west st")}}})

		assert.Equal(t, "West Street", result.Stops[0].Label)
		assert.True(t, slices.ContainsFunc(result.Routes[0].Features, func(feature api.RouteFeature) bool { return feature.Type == api.FeatureTypeStop }))
	})

	farAway := api.Waypoint{Lat: new(90.0), Lng: new(-180.0)}
	for expectedCode, testCase := range map[api.ErrorCode]struct {
		request       api.RouteSearchRequest
		expectedField string
	}{
		api.ErrorCodeOutsideCoverage: {api.RouteSearchRequest{Origin: west, Destination: east, Stops: &[]api.Waypoint{east, farAway}}, "stops.1"},
		api.ErrorCodeTooClose:        {api.RouteSearchRequest{Origin: west, Destination: west}, "destination"},
		api.ErrorCodeNoRoute:         {api.RouteSearchRequest{Origin: west, Destination: getRiverMapWaypoint("y")}, "destination"},
		api.ErrorCodePlaceNotFound:   {api.RouteSearchRequest{Origin: api.Waypoint{Label: new("qzxv")}, Destination: east}, "origin"},
	} {
		t.Run("names the field of "+string(expectedCode), func(t *testing.T) {
			failure := server.Send(t, http.MethodPost, "/routes/search", testCase.request).RequireError(t, http.StatusUnprocessableEntity, expectedCode)

			assert.Equal(t, &testCase.expectedField, failure.Field)
		})
	}
}

func TestRouteSearchPastItsDeadlineGivesSearchTimeout(t *testing.T) {
	server := testserver.Start(t, testserver.WithMapFile(t, riverMap.WriteFile(t)))
	body, err := json.Marshal(api.RouteSearchRequest{Origin: getRiverMapWaypoint("a"), Destination: getRiverMapWaypoint("d")})
	require.NoError(t, err)
	ctx, cancel := context.WithTimeout(t.Context(), 0)
	defer cancel()
	request := httptest.NewRequestWithContext(ctx, http.MethodPost, "/routes/search", bytes.NewReader(body))
	request.Header.Set("Content-Type", "application/json")
	recorder := httptest.NewRecorder()

	server.App.Handler.ServeHTTP(recorder, request)

	response := testserver.Response{Status: recorder.Code, Body: recorder.Body.Bytes()}
	response.RequireError(t, http.StatusServiceUnavailable, api.ErrorCodeSearchTimeout)
}
