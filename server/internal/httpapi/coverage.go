package httpapi

import (
	"context"

	"layby/internal/api"
	"layby/internal/apperror"
)

func (h *Handler) GetCoverage(context.Context, api.GetCoverageRequestObject) (api.GetCoverageResponseObject, error) {
	return nil, apperror.New(apperror.MapUnavailable, "no map is loaded")
}
