package httpapi

import (
	"context"

	"layby/internal/api"
	"layby/internal/apperror"
)

// resolveWaypoint returns the place that the request's field means. Coordinates need no database,
// so route search between them works while PostgreSQL is down.
func (h *Handler) resolveWaypoint(ctx context.Context, waypoint api.Waypoint, field string) (api.Place, error) {
	if waypoint.Lat != nil && waypoint.Lng != nil {
		place := api.Place{Lat: *waypoint.Lat, Lng: *waypoint.Lng}
		if waypoint.Label != nil {
			place.Label = *waypoint.Label
		}
		return place, nil
	}
	if waypoint.Lat != nil || waypoint.Lng != nil || waypoint.Label == nil {
		return api.Place{}, apperror.New(apperror.InvalidRequest, "%s must have both lat and lng, or only a label", field).WithField(field)
	}
	place, err := h.Places.ResolvePlace(ctx, *waypoint.Label, field)
	if err != nil {
		return api.Place{}, err
	}
	return toAPIPlace(place), nil
}
