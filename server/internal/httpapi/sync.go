package httpapi

import (
	"context"

	"layby/internal/api"
	"layby/internal/syncstore"
)

func (h *Handler) PullProgress(ctx context.Context, request api.PullProgressRequestObject) (api.PullProgressResponseObject, error) {
	return h.pullRecords(ctx, getProgressScope(ctx), request.Params.Cursor)
}

func (h *Handler) PushProgress(ctx context.Context, request api.PushProgressRequestObject) (api.PushProgressResponseObject, error) {
	result, err := h.pushRecords(ctx, getProgressScope(ctx), request.Body.Records)
	return api.PushProgress200JSONResponse{PushJSONResponse: result}, err
}

func (h *Handler) PullRoutes(ctx context.Context, request api.PullRoutesRequestObject) (api.PullRoutesResponseObject, error) {
	return h.pullRecords(ctx, getRoutesScope(ctx, request.Params.KeyID), request.Params.Cursor)
}

func (h *Handler) PushRoutes(ctx context.Context, request api.PushRoutesRequestObject) (api.PushRoutesResponseObject, error) {
	result, err := h.pushRecords(ctx, getRoutesScope(ctx, request.Params.KeyID), request.Body.Records)
	return api.PushRoutes200JSONResponse{PushJSONResponse: result}, err
}

func (h *Handler) RegisterRouteKey(ctx context.Context, request api.RegisterRouteKeyRequestObject) (api.RegisterRouteKeyResponseObject, error) {
	return api.RegisterRouteKey204Response{}, h.Records.RegisterRouteKey(ctx, getSession(ctx).AccountID, request.Body.KeyID)
}

func (h *Handler) DeleteRoutes(ctx context.Context, _ api.DeleteRoutesRequestObject) (api.DeleteRoutesResponseObject, error) {
	session := getSession(ctx)
	if err := h.Records.DeleteRoutes(ctx, session.AccountID); err != nil {
		return nil, err
	}
	h.Events.Publish(session.AccountID, session.ID)
	return api.DeleteRoutes204Response{}, nil
}

func getProgressScope(ctx context.Context) syncstore.Scope {
	return syncstore.Scope{AccountID: getSession(ctx).AccountID, Collection: syncstore.Progress}
}

func getRoutesScope(ctx context.Context, keyID string) syncstore.Scope {
	return syncstore.Scope{AccountID: getSession(ctx).AccountID, Collection: syncstore.Routes, RouteKeyID: keyID}
}

func (h *Handler) pullRecords(ctx context.Context, scope syncstore.Scope, cursor *string) (pullResponse, error) {
	if cursor == nil {
		cursor = new("")
	}
	page, err := h.Records.Pull(ctx, scope, *cursor)
	return pullResponse(page), err
}

func (h *Handler) pushRecords(ctx context.Context, scope syncstore.Scope, requestRecords []api.SyncRecord) (api.PushJSONResponse, error) {
	records := make([]syncstore.Record, len(requestRecords))
	for index, record := range requestRecords {
		records[index] = syncstore.Record(record)
	}
	rejections, err := h.Records.Push(ctx, scope, records)
	if err != nil {
		return api.PushJSONResponse{}, err
	}
	if len(rejections) < len(records) {
		h.Events.Publish(scope.AccountID, getSession(ctx).ID)
	}
	rejected := make([]api.RejectedRecord, len(rejections))
	for index, rejection := range rejections {
		rejected[index] = api.RejectedRecord{ID: rejection.ID, Code: api.RejectedRecordCode(rejection.Code)}
	}
	return api.PushJSONResponse{Rejected: rejected}, nil
}
