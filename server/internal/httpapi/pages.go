package httpapi

import (
	"errors"
	"net/http"

	"github.com/labstack/echo/v4"

	"layby/internal/apperror"
	"layby/internal/pages"
)

const (
	deleteAccountPath   = "/delete-account"
	confirmDeletionPath = "/confirm-deletion"

	pageSecurityPolicy = "default-src 'self'; script-src 'none'; form-action 'self'; frame-ancestors 'none'; base-uri 'none'"
)

func (h *Handler) registerPages(router *echo.Echo) {
	router.StaticFS("/static/", echo.MustSubFS(pages.StaticFiles, "static"))
	router.GET("/privacy", func(c echo.Context) error {
		return writePage(c, pages.Privacy, pages.Content{ContactEmail: h.ContactEmail}, nil)
	})
	router.GET(deleteAccountPath, func(c echo.Context) error {
		return writePage(c, pages.DeletionEmail, pages.Content{}, nil)
	})
	router.POST(deleteAccountPath, h.requestDeletionCode)
	router.POST(confirmDeletionPath, h.confirmDeletion)
}

func (h *Handler) requestDeletionCode(c echo.Context) error {
	content := pages.Content{Email: c.FormValue("email")}
	err := h.Auth.RequestCode(c.Request().Context(), content.Email)
	// An address that is rate limited has a recent code, which may still work.
	if err == nil || apperror.HasCode(err, apperror.RateLimited) {
		return writePage(c, pages.DeletionCode, content, err)
	}
	return writePage(c, pages.DeletionEmail, content, err)
}

func (h *Handler) confirmDeletion(c echo.Context) error {
	email := c.FormValue("email")
	accountExisted, err := h.Accounts.DeleteAccountWithCode(c.Request().Context(), email, c.FormValue("code"))
	if err != nil {
		return writePage(c, pages.DeletionCode, pages.Content{Email: email}, err)
	}
	return writePage(c, pages.DeletionResult, pages.Content{Email: email, AccountExisted: accountExisted}, nil)
}

// writePage shows failure, which may be nil, as a hint, and returns it for the request log.
func writePage(c echo.Context, name pages.Name, content pages.Content, failure error) error {
	status := http.StatusOK
	if failure != nil {
		refusal := classifyError(failure)
		status, content.Hint = statusByCode[refusal.Code], pages.FormatHint(refusal)
	}
	page, err := pages.RenderPage(name, content)
	if err != nil {
		return err
	}
	c.Response().Header().Set(echo.HeaderContentSecurityPolicy, pageSecurityPolicy)
	c.Response().Header().Set(echo.HeaderReferrerPolicy, "no-referrer")
	return errors.Join(failure, c.HTMLBlob(status, page))
}
