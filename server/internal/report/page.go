package report

import (
	"bytes"
	"crypto/sha256"
	"embed"
	"encoding/base64"
	"fmt"
	"html/template"

	"jaeda/internal/account"
)

var (
	//go:embed templates/*.html
	templateFiles embed.FS
	//go:embed templates/report.css
	stylesheet string

	stylesheetHash = sha256.Sum256([]byte(stylesheet))

	templates = template.Must(template.New("").Funcs(template.FuncMap{
		"getStylesheet": func() template.CSS { return template.CSS(stylesheet) }, //nolint:gosec // An embedded file.
	}).ParseFS(templateFiles, "templates/*.html"))
)

// ContentSecurityPolicy allows a page its inline stylesheet and its empty icon, and nothing else.
var ContentSecurityPolicy = fmt.Sprintf(
	"default-src 'none'; style-src 'sha256-%s'; img-src data:; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
	base64.StdEncoding.EncodeToString(stylesheetHash[:]),
)

// RenderPage returns the HTML of a report.
func RenderPage(content Content, language account.Language) ([]byte, error) {
	return renderTemplate("report.html", buildPageView(content, language))
}

// RenderUnavailablePage returns the HTML for a token without a report. It is the same for every
// cause, and in both languages because no member is known.
func RenderUnavailablePage() ([]byte, error) {
	return renderTemplate("unavailable.html", nil)
}

func renderTemplate(name string, data any) ([]byte, error) {
	var html bytes.Buffer
	if err := templates.ExecuteTemplate(&html, name, data); err != nil {
		return nil, fmt.Errorf("render %s: %w", name, err)
	}
	return html.Bytes(), nil
}
