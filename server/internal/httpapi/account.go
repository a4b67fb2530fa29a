package httpapi

import (
	"context"
	"errors"
	"io"
	"net/http"

	"github.com/labstack/echo/v4"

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

// exportResponse streams a file; the generated response type would hold the whole export in memory.
type exportResponse struct {
	export io.ReadCloser
}

func (r exportResponse) VisitExportAccountResponse(writer http.ResponseWriter) error {
	writer.Header().Set(echo.HeaderContentType, echo.MIMEApplicationJSON)
	_, err := io.Copy(writer, r.export)
	return errors.Join(err, r.export.Close())
}
