package httpapi

import (
	"context"

	"layby/internal/api"
)

func (h *Handler) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	account, err := h.Accounts.GetAccount(ctx, getSession(ctx))
	return api.GetAccount200JSONResponse(account), err
}

func (h *Handler) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.Accounts.DeleteAccount(ctx, getSession(ctx).AccountID)
}

func (h *Handler) ExportAccount(ctx context.Context, _ api.ExportAccountRequestObject) (api.ExportAccountResponseObject, error) {
	export, err := h.Accounts.OpenExport(ctx, getSession(ctx))
	return exportResponse{export}, err
}
