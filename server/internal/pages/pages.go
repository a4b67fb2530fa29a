// Package pages holds the privacy page and the pages that delete an account. They use no
// JavaScript, no cookies and no other origin.
package pages

import (
	"bytes"
	"embed"
	"html/template"
)

// Name is the file name of a page's template.
type Name string

const (
	Privacy        Name = "privacy.gohtml"
	DeletionEmail  Name = "deletion_email.gohtml"
	DeletionCode   Name = "deletion_code.gohtml"
	DeletionResult Name = "deletion_result.gohtml"
)

// StaticFiles contains the directory static.
//
//go:embed static
var StaticFiles embed.FS

//go:embed templates
var templateFiles embed.FS

var templates = template.Must(template.ParseFS(templateFiles, "templates/*"))

// Content holds the values that the templates read.
type Content struct {
	ContactEmail   string
	Email          string
	Hint           string
	AccountExisted bool
}

// RenderPage returns a page as HTML.
func RenderPage(name Name, content Content) ([]byte, error) {
	var page bytes.Buffer
	err := templates.ExecuteTemplate(&page, string(name), content)
	return page.Bytes(), err
}
