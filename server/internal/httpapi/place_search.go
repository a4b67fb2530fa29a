package httpapi

import (
	"context"

	"github.com/paulmach/orb"

	"layby/internal/api"
	"layby/internal/geocoding"
)

func (h *Handler) SearchPlaces(ctx context.Context, request api.SearchPlacesRequestObject) (api.SearchPlacesResponseObject, error) {
	if _, err := h.Maps.GetCurrent(); err != nil {
		return nil, err
	}
	var bias *orb.Point
	if location := request.Body.BiasLocation; location != nil {
		bias = &orb.Point{location.Lng, location.Lat}
	}
	places, err := h.Places.SearchPlaces(ctx, request.Body.Query, bias)
	if err != nil {
		return nil, err
	}
	response := api.SearchPlaces200JSONResponse{Places: []api.Place{}}
	for _, place := range places {
		response.Places = append(response.Places, toAPIPlace(place))
	}
	return response, nil
}

func toAPIPlace(place geocoding.Place) api.Place {
	return api.Place{
		Label:          place.Label,
		Lat:            place.Point.Lat(),
		Lng:            place.Point.Lon(),
		MatchPrecision: new(api.MatchPrecision(place.Precision)),
	}
}
