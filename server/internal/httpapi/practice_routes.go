package httpapi

import (
	"context"

	"layby/internal/api"
	"layby/internal/apperror"
)

func (h *Handler) SearchPracticeRoutes(context.Context, api.SearchPracticeRoutesRequestObject) (api.SearchPracticeRoutesResponseObject, error) {
	return nil, apperror.New(apperror.MapUnavailable, "no map is loaded")
}
