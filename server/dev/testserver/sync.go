package testserver

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"layby/dev/samplerecords"
	"layby/internal/api"
)

const maxPushRecordCount = 200

// Collection is one phone's view of /sync/progress or /sync/routes.
type Collection struct {
	client Client
	// path ends where another query parameter can be appended.
	path string
}

// GetProgress returns the progress collection.
func (c Client) GetProgress() Collection {
	return Collection{client: c, path: "/sync/progress?"}
}

// GetRoutes returns the routes collection as the holder of keyID sees it.
func (c Client) GetRoutes(keyID string) Collection {
	return Collection{client: c, path: "/sync/routes?keyId=" + keyID + "&"}
}

// RegisterRouteKey calls PUT /sync/routes/key.
func (c Client) RegisterRouteKey(t testing.TB, keyID string) Response {
	t.Helper()
	return c.Send(t, http.MethodPut, "/sync/routes/key", api.RouteKeyRegistration{KeyID: keyID})
}

// EnableRouteSync registers samplerecords.RouteKeyID and returns the routes collection.
func (c Client) EnableRouteSync(t testing.TB) Collection {
	t.Helper()
	c.RegisterRouteKey(t, samplerecords.RouteKeyID).RequireStatus(t, http.StatusNoContent)
	return c.GetRoutes(samplerecords.RouteKeyID)
}

// SendPush sends records in one request.
func (c Collection) SendPush(t testing.TB, records ...api.SyncRecord) Response {
	t.Helper()
	return c.client.Send(t, http.MethodPut, c.path, api.PushRequest{Records: records})
}

// SendPull requests the page after cursor, or the first page when it is empty.
func (c Collection) SendPull(t testing.TB, cursor string) Response {
	t.Helper()
	if cursor == "" {
		return c.client.Send(t, http.MethodGet, c.path, nil)
	}
	return c.client.Send(t, http.MethodGet, c.path+"cursor="+cursor, nil)
}

// PushRecords pushes records in batches, and requires that none is rejected.
func (c Collection) PushRecords(t testing.TB, records ...api.SyncRecord) {
	t.Helper()
	for batch := range slices.Chunk(records, maxPushRecordCount) {
		require.Empty(t, RequireOK[api.PushResult](t, c.SendPush(t, batch...)).Rejected)
	}
}

// PullPage requires that SendPull succeeds.
func (c Collection) PullPage(t testing.TB, cursor string) api.PullResult {
	t.Helper()
	return RequireOK[api.PullResult](t, c.SendPull(t, cursor))
}

// PullAll returns every page joined into one.
func (c Collection) PullAll(t testing.TB) api.PullResult {
	t.Helper()
	result := api.PullResult{HasMore: true}
	for result.HasMore {
		page := c.PullPage(t, result.Cursor)
		page.Records = append(result.Records, page.Records...)
		result = page
	}
	return result
}
