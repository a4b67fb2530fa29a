package httpapi

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"

	"github.com/labstack/echo/v4"

	"layby/internal/syncstore"
)

// pullResponse sends records as they are stored; the generated response types would need them decoded.
type pullResponse syncstore.Page

func (r pullResponse) VisitPullProgressResponse(writer http.ResponseWriter) error {
	writer.Header().Set(echo.HeaderContentType, echo.MIMEApplicationJSON)
	return json.NewEncoder(writer).Encode(r)
}

func (r pullResponse) VisitPullRoutesResponse(writer http.ResponseWriter) error {
	return r.VisitPullProgressResponse(writer)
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
