package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/dev/testmap"
	"layby/dev/testserver"
	"layby/internal/api"
	"layby/internal/database"
	"layby/internal/mapstore"
)

var blockMap = testmap.Map{
	Sketch: `
		a---b---c
		|       |
		f---e---d`,
	Ways: map[string]string{"abc": "name=Quince Street", "cd": "", "def": "name=Elm Street", "fa": ""},
}

func startWithBlockMap(t *testing.T) *testserver.Server {
	return testserver.Start(t, testserver.WithMapFile(t, blockMap.WriteFile(t)))
}

func getBlockWaypoint(node string) api.Waypoint {
	point := blockMap.GetPoints(node)[0]
	return api.Waypoint{Lat: new(point.Lat()), Lng: new(point.Lon())}
}

func TestCoverageIsUnavailableWithoutAMap(t *testing.T) {
	response := testserver.Start(t).Send(t, http.MethodGet, "/coverage", nil)

	response.RequireError(t, http.StatusServiceUnavailable, api.ErrorCodeMapUnavailable)
}

func TestRunningReplicaLoadsANewMap(t *testing.T) {
	server := startWithBlockMap(t)

	importer := mapstore.New(server.Options.DB, server.Options.Settings.DataDir)
	_, err := importer.Import(t.Context(), mapstore.ImportOptions{Path: blockMap.WriteFile(t), Name: "New Town"})

	require.NoError(t, err)
	testserver.WaitUntil(t, func() bool {
		return testserver.RequireOK[api.Coverage](t, server.Send(t, http.MethodGet, "/coverage", nil)).Name == "New Town"
	})
}

func TestSearchBetweenCoordinatesNeedsNoDatabase(t *testing.T) {
	server := startWithBlockMap(t)
	require.NoError(t, database.Close(server.Options.DB))
	require.Error(t, server.App.Maps.Refresh(t.Context()))

	response := server.Send(t, http.MethodPost, "/routes/search", api.RouteSearchRequest{Origin: getBlockWaypoint("b"), Destination: getBlockWaypoint("e")})

	assert.NotEmpty(t, testserver.RequireOK[api.RouteSearchResult](t, response).Routes)
}

func TestPlaceSearchWithoutAMatchReturnsAnEmptyList(t *testing.T) {
	response := startWithBlockMap(t).Send(t, http.MethodPost, "/places/search", api.PlaceSearchRequest{Query: "qzxv"})

	assert.JSONEq(t, `{"places": []}`, string(response.Body))
}

func TestFailedPlaceSearchKeepsTheQueryOutOfTheLog(t *testing.T) {
	server := startWithBlockMap(t)
	require.NoError(t, server.Options.DB.Exec("DROP TABLE addresses").Error)

	server.Send(t, http.MethodPost, "/places/search", api.PlaceSearchRequest{Query: "quince"}).RequireStatus(t, http.StatusInternalServerError)
	server.Stop()

	assert.Contains(t, server.ReadLog(t), "find place candidates")
	assert.NotContains(t, server.ReadLog(t), "quince")
}

func TestPracticeRouteErrorsNameTheField(t *testing.T) {
	server := startWithBlockMap(t)
	for _, c := range []struct {
		origin         api.Waypoint
		target         *api.TargetFeature
		expectedStatus int
		expectedCode   api.ErrorCode
		expectedField  string
	}{
		{api.Waypoint{Lat: new(0.0)}, nil, http.StatusBadRequest, api.ErrorCodeInvalidRequest, "origin"},
		{api.Waypoint{Label: new("qzxv")}, nil, http.StatusUnprocessableEntity, api.ErrorCodePlaceNotFound, "origin"},
		{api.Waypoint{Lat: new(50.0), Lng: new(50.0)}, nil, http.StatusUnprocessableEntity, api.ErrorCodeOutsideCoverage, "origin"},
		{getBlockWaypoint("b"), nil, http.StatusUnprocessableEntity, api.ErrorCodeNoPracticeFeature, "situation"},
		{getBlockWaypoint("b"), &api.TargetFeature{Type: api.FeatureTypeTunnel}, http.StatusUnprocessableEntity, api.ErrorCodeNoPracticeFeature, "targetFeature"},
	} {
		request := api.PracticeRouteRequest{Origin: c.origin, Situation: api.SituationBridges, TargetDurationS: 600, TargetFeature: c.target}

		failure := server.Send(t, http.MethodPost, "/routes/practice", request).RequireError(t, c.expectedStatus, c.expectedCode)

		assert.Equal(t, &c.expectedField, failure.Field)
	}
}
