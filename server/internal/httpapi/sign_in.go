package httpapi

import (
	"context"

	"github.com/google/uuid"

	"layby/internal/api"
)

func (h *Handler) RequestCode(ctx context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	return api.RequestCode202Response{}, h.Auth.RequestCode(ctx, request.Body.Email)
}

func (h *Handler) VerifyCode(ctx context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	session, token, err := h.Auth.SignIn(ctx, request.Body.Email, request.Body.Code)
	return api.VerifyCode200JSONResponse{AccountID: session.AccountID, Token: token}, err
}

func (h *Handler) RevokeSession(ctx context.Context, _ api.RevokeSessionRequestObject) (api.RevokeSessionResponseObject, error) {
	session := getSession(ctx)
	if err := h.Auth.RevokeSession(ctx, session); err != nil {
		return nil, err
	}
	// An event makes each WebSocket check its token again.
	h.Events.Publish(session.AccountID, uuid.Nil)
	return api.RevokeSession204Response{}, nil
}

func (h *Handler) RevokeOtherSessions(ctx context.Context, _ api.RevokeOtherSessionsRequestObject) (api.RevokeOtherSessionsResponseObject, error) {
	session := getSession(ctx)
	if err := h.Auth.RevokeOtherSessions(ctx, session); err != nil {
		return nil, err
	}
	h.Events.Publish(session.AccountID, session.ID)
	return api.RevokeOtherSessions204Response{}, nil
}
