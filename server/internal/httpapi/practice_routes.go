package httpapi

import (
	"context"
	"errors"

	"github.com/paulmach/orb"

	"layby/internal/api"
	"layby/internal/apperror"
	"layby/internal/practice"
)

func (h *Handler) SearchPracticeRoutes(ctx context.Context, request api.SearchPracticeRoutesRequestObject) (api.SearchPracticeRoutesResponseObject, error) {
	currentMap, err := h.Maps.GetCurrent()
	if err != nil {
		return nil, err
	}
	origin, err := h.resolveWaypoint(ctx, request.Body.Origin, "origin")
	if err != nil {
		return nil, err
	}
	loopRequest := practice.Request{
		Origin:          orb.Point{origin.Lng, origin.Lat},
		Situation:       practice.Situation(request.Body.Situation),
		TargetDurationS: float64(request.Body.TargetDurationS),
	}
	featureField := "situation"
	if target := request.Body.TargetFeature; target != nil {
		loopRequest.Target = &practice.Target{Feature: toFeatureSet(target.Type), Point: orb.Point{target.Lng, target.Lat}}
		featureField = "targetFeature"
	}

	ctx, cancel := context.WithTimeout(ctx, searchTimeout)
	defer cancel()
	routes, err := currentMap.LoopFinder.FindLoops(ctx, loopRequest)
	if errors.Is(err, practice.ErrNoFeature) {
		return nil, apperror.New(apperror.NoPracticeFeature, "%s: %v", featureField, err).WithField(featureField)
	}
	if err != nil {
		return nil, toSearchError(err, []string{"origin"})
	}
	return api.SearchPracticeRoutes200JSONResponse{Origin: origin, Routes: toAPIRoutes(routes)}, nil
}
