package httpapi

import (
	"context"

	"layby/internal/api"
	"layby/internal/apperror"
)

func (h *Handler) SearchRoutes(context.Context, api.SearchRoutesRequestObject) (api.SearchRoutesResponseObject, error) {
	return nil, apperror.New(apperror.MapUnavailable, "no map is loaded")
}
