package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"layby/internal/api"
)

func (h *Handler) GetCoverage(context.Context, api.GetCoverageRequestObject) (api.GetCoverageResponseObject, error) {
	currentMap, err := h.Maps.GetCurrent()
	if err != nil {
		return nil, err
	}
	graph := currentMap.Router.Graph()
	coverage := api.GetCoverage200JSONResponse{
		Name:        currentMap.Name,
		Bounds:      api.Bounds{South: graph.Bounds.Bottom(), West: graph.Bounds.Left(), North: graph.Bounds.Top(), East: graph.Bounds.Right()},
		DrivingSide: api.CoverageDrivingSide(graph.DrivingSide),
	}
	if currentMap.DataDate != nil {
		coverage.DataDate = &types.Date{Time: *currentMap.DataDate}
	}
	return coverage, nil
}
