package httpapi

import (
	"context"

	"layby/internal/api"
	"layby/internal/apperror"
)

func (h *Handler) DeleteAccount(context.Context, api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return nil, apperror.New(apperror.Unavailable, "accounts are not available")
}

func (h *Handler) GetAccount(context.Context, api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	return nil, apperror.New(apperror.Unavailable, "accounts are not available")
}

func (h *Handler) RevokeOtherSessions(context.Context, api.RevokeOtherSessionsRequestObject) (api.RevokeOtherSessionsResponseObject, error) {
	return nil, apperror.New(apperror.Unavailable, "accounts are not available")
}

func (h *Handler) RequestCode(context.Context, api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	return nil, apperror.New(apperror.Unavailable, "accounts are not available")
}

func (h *Handler) RevokeSession(context.Context, api.RevokeSessionRequestObject) (api.RevokeSessionResponseObject, error) {
	return nil, apperror.New(apperror.Unavailable, "accounts are not available")
}

func (h *Handler) VerifyCode(context.Context, api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	return nil, apperror.New(apperror.Unavailable, "accounts are not available")
}

func (h *Handler) ExportAccount(context.Context, api.ExportAccountRequestObject) (api.ExportAccountResponseObject, error) {
	return nil, apperror.New(apperror.Unavailable, "accounts are not available")
}

func (h *Handler) PullProgress(context.Context, api.PullProgressRequestObject) (api.PullProgressResponseObject, error) {
	return nil, apperror.New(apperror.Unavailable, "accounts are not available")
}

func (h *Handler) PushProgress(context.Context, api.PushProgressRequestObject) (api.PushProgressResponseObject, error) {
	return nil, apperror.New(apperror.Unavailable, "accounts are not available")
}

func (h *Handler) DeleteRoutes(context.Context, api.DeleteRoutesRequestObject) (api.DeleteRoutesResponseObject, error) {
	return nil, apperror.New(apperror.Unavailable, "accounts are not available")
}

func (h *Handler) PullRoutes(context.Context, api.PullRoutesRequestObject) (api.PullRoutesResponseObject, error) {
	return nil, apperror.New(apperror.Unavailable, "accounts are not available")
}

func (h *Handler) PushRoutes(context.Context, api.PushRoutesRequestObject) (api.PushRoutesResponseObject, error) {
	return nil, apperror.New(apperror.Unavailable, "accounts are not available")
}

func (h *Handler) RegisterRouteKey(context.Context, api.RegisterRouteKeyRequestObject) (api.RegisterRouteKeyResponseObject, error) {
	return nil, apperror.New(apperror.Unavailable, "accounts are not available")
}
