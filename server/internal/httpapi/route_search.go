package httpapi

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/paulmach/orb"

	"layby/internal/api"
	"layby/internal/apperror"
	"layby/internal/routing"
)

const searchTimeout = 5 * time.Second

var codeByWaypointError = map[error]apperror.Code{
	routing.ErrOutsideCoverage: apperror.OutsideCoverage,
	routing.ErrTooClose:        apperror.TooClose,
	routing.ErrNoRoute:         apperror.NoRoute,
}

func (h *Handler) SearchRoutes(ctx context.Context, request api.SearchRoutesRequestObject) (api.SearchRoutesResponseObject, error) {
	currentMap, err := h.Maps.GetCurrent()
	if err != nil {
		return nil, err
	}
	waypoints, fields := listWaypoints(request.Body)
	places := make([]api.Place, len(waypoints))
	for index, waypoint := range waypoints {
		if places[index], err = h.resolveWaypoint(ctx, waypoint, fields[index]); err != nil {
			return nil, err
		}
	}

	ctx, cancel := context.WithTimeout(ctx, searchTimeout)
	defer cancel()
	points := mapSlice(places, func(place api.Place) orb.Point { return orb.Point{place.Lng, place.Lat} })
	routes, err := currentMap.Router.SearchRoutes(ctx, points, toPreferences(request.Body))
	if err != nil {
		return nil, toSearchError(err, fields)
	}
	return api.SearchRoutes200JSONResponse{
		Origin:      places[0],
		Stops:       places[1 : len(places)-1],
		Destination: places[len(places)-1],
		Routes:      toAPIRoutes(routes),
	}, nil
}

// listWaypoints returns the waypoints of request in driving order, and the field name of each.
func listWaypoints(request *api.RouteSearchRequest) (waypoints []api.Waypoint, fields []string) {
	waypoints, fields = []api.Waypoint{request.Origin}, []string{"origin"}
	for index, stop := range getValueOrZero(request.Stops) {
		waypoints, fields = append(waypoints, stop), append(fields, fmt.Sprintf("stops.%d", index))
	}
	return append(waypoints, request.Destination), append(fields, "destination")
}

func toPreferences(request *api.RouteSearchRequest) routing.Preferences {
	return routing.Preferences{
		Avoided:           toFeatureSet(getValueOrZero(request.AvoidedFeatures)...),
		MinAvoidedLengthM: float64(getValueOrZero(request.MinAvoidedLengthM)),
		MaxSpeedKph:       getValueOrZero(request.MaxSpeedKph),
	}
}

// toSearchError maps an error of package routing to its API code. fields names each waypoint.
func toSearchError(err error, fields []string) error {
	if failure, ok := errors.AsType[*routing.WaypointError](err); ok {
		field := fields[failure.Index]
		return apperror.New(codeByWaypointError[failure.Err], "%s: %v", field, failure.Err).WithField(field)
	}
	if errors.Is(err, context.DeadlineExceeded) {
		return apperror.New(apperror.SearchTimeout, "search exceeded its deadline of %s", searchTimeout)
	}
	return err
}

func getValueOrZero[T any](pointer *T) (value T) {
	if pointer != nil {
		value = *pointer
	}
	return value
}
