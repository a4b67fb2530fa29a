package main

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"net/http"
	"strings"
	"time"

	"layby/dev/samplerecords"
	"layby/internal/api"
)

const (
	// minIterationDuration keeps a phone under the production rate limits.
	minIterationDuration  = 500 * time.Millisecond
	iterationsPerRoute    = 5
	routeCiphertextBytes  = 8 << 10
	searchesPerPhone      = 3
	maxSearchAttemptCount = 60
)

// search is a pair of coordinates that have a route, and the name of that route's main road.
type search struct {
	request  api.RouteSearchRequest
	roadName string
}

type phone struct {
	client
	progress, routes *collection
	searches         []search
}

func newPhone(ctx context.Context, client client) (*phone, error) {
	searches, err := client.findSearches(ctx)
	return &phone{
		client:   client,
		progress: &collection{path: "/sync/progress?", pulledIDs: map[string]bool{}},
		routes:   &collection{path: "/sync/routes?keyId=" + samplerecords.RouteKeyID + "&", pulledIDs: map[string]bool{}},
		searches: searches,
	}, errors.Join(err, client.registerRouteKey(ctx))
}

func (c *client) registerRouteKey(ctx context.Context) error {
	return c.callAPI(ctx, setupOperation, http.MethodPut, "/sync/routes/key", api.RouteKeyRegistration{KeyID: samplerecords.RouteKeyID}, nil)
}

// findSearches tries seeded random points within the map's bounds, some of which are far from any road.
func (c *client) findSearches(ctx context.Context) (searches []search, err error) {
	var coverage api.Coverage
	if err := c.callAPI(ctx, setupOperation, http.MethodGet, "/coverage", nil, &coverage); err != nil {
		return nil, err
	}
	random, bounds := rand.New(rand.NewPCG(uint64(c.index), 0)), coverage.Bounds
	pickWaypoint := func() api.Waypoint {
		return api.Waypoint{
			Lat: new(bounds.South + random.Float64()*(bounds.North-bounds.South)),
			Lng: new(bounds.West + random.Float64()*(bounds.East-bounds.West)),
		}
	}
	for attemptCount := 0; attemptCount < maxSearchAttemptCount && len(searches) < searchesPerPhone; attemptCount++ {
		request := api.RouteSearchRequest{Origin: pickWaypoint(), Destination: pickWaypoint()}
		var result api.RouteSearchResult
		err = c.callAPI(ctx, setupOperation, http.MethodPost, "/routes/search", request, &result)
		if err == nil && result.Routes[0].MainRoadName != "" {
			searches = append(searches, search{request: request, roadName: result.Routes[0].MainRoadName})
		}
	}
	if len(searches) == 0 {
		return nil, fmt.Errorf("no route among %d random searches: %w", maxSearchAttemptCount, err)
	}
	return searches, nil
}

// generateLoad syncs and searches until ctx ends. Failures are judged from the sample log.
func (p *phone) generateLoad(ctx context.Context) {
	for iteration := p.index; ctx.Err() == nil; iteration++ {
		nextStart := time.Now().Add(minIterationDuration)
		if iteration%iterationsPerRoute == 0 {
			_ = p.syncRecord(ctx, p.routes, samplerecords.NewRoute(strings.Repeat("x", routeCiphertextBytes)+fmt.Sprint(iteration)))
		} else {
			_ = p.syncRecord(ctx, p.progress, samplerecords.NewDriveSession(fmt.Sprint("Drive ", iteration)))
		}
		search := p.searches[iteration%len(p.searches)]
		_ = p.callAPI(ctx, placeSearchOperation, http.MethodPost, "/places/search", api.PlaceSearchRequest{Query: search.roadName}, nil)
		_ = p.callAPI(ctx, routeSearchOperation, http.MethodPost, "/routes/search", search.request, nil)
		_ = sleepFor(ctx, time.Until(nextStart))
	}
}
