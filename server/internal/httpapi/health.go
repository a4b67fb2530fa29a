package httpapi

import (
	"context"

	"layby/internal/api"
)

var statusOK = api.StatusJSONResponse{Status: "ok"}

func (h *Handler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{StatusJSONResponse: statusOK}, nil
}

func (h *Handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := h.Maps.CheckReady(ctx); err != nil {
		return nil, err
	}
	return api.GetReadiness200JSONResponse{StatusJSONResponse: statusOK}, nil
}
