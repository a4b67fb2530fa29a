package httpapi

import (
	"context"

	"layby/internal/api"
	"layby/internal/apperror"
)

func (h *Handler) SearchPlaces(context.Context, api.SearchPlacesRequestObject) (api.SearchPlacesResponseObject, error) {
	return nil, apperror.New(apperror.MapUnavailable, "no map is loaded")
}
